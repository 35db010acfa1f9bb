import type { NetworkPort } from "@/src/ports/network";

export type HttpStandIn = { switches: Record<string, never> };

export function createHttpStandIn(network: NetworkPort): HttpStandIn {
  return { switches: {} };
}
