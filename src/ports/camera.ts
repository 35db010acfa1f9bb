export type CameraPort = object;
