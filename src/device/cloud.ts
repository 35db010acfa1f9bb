import * as SecureStore from "expo-secure-store";
import { firebaseSettings } from "@/src/config/firebase";
import type { CloudPort } from "@/src/ports/cloud";
import { connectFirebase } from "./firebase/connection";
import { createFirebaseCloud } from "./firebase/firebaseCloud";
import { keychainSession } from "./firebase/keychainSession";

export function createConfiguredCloud(): CloudPort | null {
  const settings = firebaseSettings;
  if (!settings) return null;
  const session = keychainSession(SecureStore);
  return createFirebaseCloud(() => connectFirebase(settings, session), session);
}
