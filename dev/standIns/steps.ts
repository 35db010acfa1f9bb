import type { Clock } from "@/src/ports/clock";

export type StepsStandIn = { switches: Record<string, never> };

export function createStepsStandIn(clock: Clock): StepsStandIn {
  return { switches: {} };
}
