import { initializeApp } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import type { FirebaseSettings } from "@/src/config/firebase";
import { FUNCTIONS_REGION } from "@/src/records/syncProtocol";

export type Connection = { auth: Auth; functionsUrl: string };

/** Where Firebase keeps its tokens. `clear` empties it without starting Firebase. */
export type SessionStore = { persistence: Persistence; clear(): Promise<void> };

/** If a session is stored, Firebase at once asks its server about it. */
export function connectFirebase(
  settings: FirebaseSettings,
  { persistence }: SessionStore,
  appName?: string,
): Connection {
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  };
}
