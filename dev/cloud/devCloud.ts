import type { SessionStore } from "@/src/device/firebase/connection";
import { keychainSession } from "@/src/device/firebase/keychainSession";
import type { CloudPort } from "@/src/ports/cloud";
import type { NetworkPort } from "@/src/ports/network";
import * as SecureStore from "expo-secure-store";
import { browserLocalPersistence } from "firebase/auth";
import type { StandIn } from "../devSwitch";
import { createEmulatorCloud } from "./emulatorCloud";
import { intercept, onlyOnline } from "./intercept";
import { testLogin } from "./project";
import { createCloudStandIn } from "../standIns/cloud";
import { createCloudServer } from "../standIns/cloudServer";

type DevCloud = StandIn<CloudPort, string>;

/** Long enough to see a screen wait. */
const PRETEND_DELAY_MS = 700;

const browserSession: SessionStore = {
  persistence: browserLocalPersistence,
  // Nothing else of the app is kept there.
  clear: async () => localStorage.clear(),
};

export function createPhoneCloud(): DevCloud {
  return { ...createEmulatorCloud(keychainSession(SecureStore)), switches: {} };
}

/** The emulators, or with `?pretendCloud` a server in the page, which logs its codes. */
export function createBrowserCloud(network: NetworkPort): DevCloud {
  if (!new URLSearchParams(location.search).has("pretendCloud")) {
    return { ...onlyOnline(createEmulatorCloud(browserSession), network), switches: {} };
  }
  const server = createCloudServer();
  server.register(testLogin.email, testLogin.password);
  const standIn = createCloudStandIn(server, (code) => console.log(`Login code: ${code}`));
  const delayed = intercept(standIn, async (_, send) => {
    await new Promise((resolve) => setTimeout(resolve, PRETEND_DELAY_MS));
    return send();
  });
  return { ...onlyOnline(delayed, network), switches: standIn.switches };
}
