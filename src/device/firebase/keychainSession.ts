import type * as SecureStore from "expo-secure-store";
import { getReactNativePersistence } from "firebase/auth";
import type { SessionStore } from "./connection";

/** `firebase:authUser:<API key>:[DEFAULT]` becomes `firebase.authUser`, which the store allows. */
function storeKey(firebaseKey: string): string {
  return firebaseKey.split(":").slice(0, 2).join(".");
}

export function keychainSession(store: typeof SecureStore): SessionStore {
  // A sync may end after the screen has locked, and a backup must not carry the session away.
  const options = { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    persistence: getReactNativePersistence({
      getItem: (key) => store.getItemAsync(storeKey(key), options),
      setItem: (key, value) => store.setItemAsync(storeKey(key), value, options),
      removeItem: (key) => store.deleteItemAsync(storeKey(key), options),
    }),
    clear: () => store.deleteItemAsync(storeKey("firebase:authUser"), options),
  };
}
