import { createContext, use } from "react";
import type { Device } from "@/src/ports/device";
import type { Database } from "@/src/storage/database";

export type Runtime = { device: Device; database: Database };

export const RuntimeContext = createContext<Runtime | null>(null);

/** The device that the entry point handed in, and the diary opened on it. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime needs to be inside <App>");
  return runtime;
}
