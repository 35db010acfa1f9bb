import { emulators } from "@/firebase.json";
import { connectFirebase, type SessionStore } from "@/src/device/firebase/connection";
import { createFirebaseCloud } from "@/src/device/firebase/firebaseCloud";
import type { CloudPort } from "@/src/ports/cloud";
import { FUNCTIONS_REGION } from "@/src/records/syncProtocol";
import { connectAuthEmulator } from "firebase/auth";
import { demoProject } from "./project";

const urlOf = ({ host, port }: typeof emulators.auth): string => `http://${host}:${port}`;

export const authUrl = urlOf(emulators.auth);
export const functionsUrl = `${urlOf(emulators.functions)}/${demoProject.projectId}/${FUNCTIONS_REGION}`;

/** The app's own adapter, pointed at the emulators. `appName` keeps phones in one process apart. */
export function createEmulatorCloud(session: SessionStore, appName?: string): CloudPort {
  return createFirebaseCloud(() => {
    const { auth } = connectFirebase(demoProject, session, appName);
    connectAuthEmulator(auth, authUrl, { disableWarnings: true });
    return { auth, functionsUrl };
  }, session);
}
