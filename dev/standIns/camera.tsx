export type CameraStandIn = Record<never, never> & { switches: Record<string, never> };

export function createCameraStandIn(): CameraStandIn {
  return { switches: {} };
}
