import type { NetworkPort } from "@/src/ports/network";
import { createSwitch, type StandIn } from "../devSwitch";

export type NetworkStandIn = StandIn<NetworkPort, "offline">;

export function createNetworkStandIn(): NetworkStandIn {
  const offline = createSwitch("Offline");
  return {
    switches: { offline },
    isOnline: () => Promise.resolve(!offline.isOn()),
    onChange: (listener) => offline.subscribe((on) => listener(!on)),
  };
}
