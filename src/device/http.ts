import type { HttpPort } from "@/src/ports/http";

export const http: HttpPort = {};
