import type { CameraPort } from "@/src/ports/camera";

export const camera: CameraPort = {};
