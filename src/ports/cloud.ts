export type CloudPort = object;
