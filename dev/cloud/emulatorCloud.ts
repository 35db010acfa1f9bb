import { emulators } from "@/firebase.json";
import { connectFirebase, type SessionStore } from "@/src/device/firebase/connection";
import { createFirebaseCloud } from "@/src/device/firebase/firebaseCloud";
import type { CloudPort } from "@/src/ports/cloud";
import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";
import { demoProject } from "./project";

/** The app's own adapter, pointed at the emulators. `appName` keeps phones in one process apart. */
export function createEmulatorCloud(session: SessionStore, appName?: string): CloudPort {
  return createFirebaseCloud(() => {
    const { auth, functions } = connectFirebase(demoProject, session, appName);
    const authAddress = `http://${emulators.auth.host}:${emulators.auth.port}`;
    connectAuthEmulator(auth, authAddress, { disableWarnings: true });
    connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);
    return { auth, functions };
  }, session);
}
