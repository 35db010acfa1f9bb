import { emulators } from "@/firebase.json";
import { connectFirebase, type SessionStore } from "@/src/device/firebase/connection";
import { createFirebaseCloud } from "@/src/device/firebase/firebaseCloud";
import type { CloudPort } from "@/src/ports/cloud";
import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";
import { demoProject } from "./project";

/** `appName` keeps apart several phones in one process. */
type Options = { host?: string; appName?: string };

/** The app's own Firebase adapter, pointed at the emulators. */
export function createEmulatorCloud(
  session: SessionStore,
  { host = emulators.auth.host, appName }: Options = {},
): CloudPort {
  return createFirebaseCloud(() => {
    const { auth, functions } = connectFirebase(demoProject, session, appName);
    connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, emulators.functions.port);
    return { auth, functions };
  }, session);
}
