import type { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { dayOf } from "@/src/features/days/calendar";
import type { Device } from "@/src/ports/device";
import { NewerDatabaseError } from "@/src/storage/migrations";
import { openDatabase } from "@/src/storage/openDatabase";
import { startDay } from "@/src/stores/dayStore";
import { hideToast } from "@/src/stores/toastStore";
import type { Runtime } from "./useRuntime";
import { createReadCache } from "./useStored";

export type Launch =
  | { state: "opening" }
  | { state: "failed"; cause: "newer" | "unopened" }
  | { state: "open"; runtime: Runtime; cache: QueryClient };

async function open(device: Device): Promise<Launch> {
  try {
    const database = await openDatabase(device);
    startDay(dayOf(device.clock.now()));
    hideToast();
    return { state: "open", runtime: { device, database }, cache: createReadCache(database) };
  } catch (error) {
    return { state: "failed", cause: error instanceof NewerDatabaseError ? "newer" : "unopened" };
  }
}

export function useLaunch(device: Device): { launch: Launch; retry: () => void } {
  const [launch, setLaunch] = useState<Launch>({ state: "opening" });
  const opening = launch.state === "opening";

  useEffect(() => {
    if (opening) void open(device).then(setLaunch);
  }, [device, opening]);

  return { launch, retry: () => setLaunch({ state: "opening" }) };
}
