import { useEffect } from "react";
import { AppState } from "react-native";
import { t } from "@/src/i18n";
import { recordKinds } from "@/src/records/kinds";
import { resumeDeletion } from "@/src/services/account/deletion";
import { clearStraySession } from "@/src/services/account/session";
import type { Sync } from "@/src/services/account/sync";
import type { Database } from "@/src/storage/database";
import { countAwaitingSync } from "@/src/storage/pendingRows";
import { showToast } from "@/src/stores/toastStore";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";
import { useSync } from "./useSync";

const CHANGE_DELAY_MS = 30_000;

/** Syncs at launch, on return to the app, on reconnecting, and a while after a change. */
export function useAutoSync(): void {
  const runtime = useRuntime();
  const { database, device } = runtime;
  const sync = useSync();

  useEffect(() => {
    // The next launch tries again, and until then nothing uses that session.
    clearStraySession(runtime).catch(() => undefined);
    resumeDeletion(runtime).catch(() =>
      showToast({ message: t("deleteAll.unfinished"), failed: true }),
    );
    void sync.run();
  }, [runtime, sync]);

  useOnReturn(() => void sync.run());

  useEffect(
    () =>
      device.network.onChange((online) => {
        if (online) void sync.run();
      }),
    [device, sync],
  );

  useEffect(() => syncAfterChanges(database, sync), [database, sync]);
}

/** Further changes do not put the sync off. Returns the function that stops watching. */
function syncAfterChanges(database: Database, sync: Sync): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendIfNeeded(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    // What a sync brought in is a change too, but leaves nothing to send.
    const pendingCount = await database.read(countAwaitingSync).catch(() => undefined);
    if (pendingCount !== 0) await sync.run();
  }

  const stopWatching = database.onChange((topics) => {
    if (!recordKinds.some((kind) => topics.has(kind))) return;
    timer ??= setTimeout(() => void sendIfNeeded(), CHANGE_DELAY_MS);
  });
  // Most visits end sooner than the delay, and a suspended app runs no timers.
  const leaving = AppState.addEventListener("change", (state) => {
    if (state === "background" && timer) void sendIfNeeded();
  });
  return () => {
    leaving.remove();
    stopWatching();
    clearTimeout(timer);
  };
}
