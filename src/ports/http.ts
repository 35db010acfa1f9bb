export type HttpPort = object;
