import type { SessionStore } from "@/src/device/firebase/connection";
import { inMemoryPersistence } from "firebase/auth";

/** For a script, whose session ends with it. */
export const memorySession: SessionStore = {
  persistence: inMemoryPersistence,
  clear: () => Promise.resolve(),
};
