import { useStore } from "zustand";
import { recordKinds } from "@/src/records/kinds";
import {
  holdsOtherDiary,
  syncState,
  type SyncState,
  type SyncStatus,
} from "@/src/records/syncState";
import { createSync, type Sync, type SyncActivity } from "@/src/services/account/sync";
import { countAwaitingSync } from "@/src/storage/pendingRows";
import { readSyncState } from "@/src/storage/syncState";
import { useRuntime, type Runtime } from "./useRuntime";
import { useStored } from "./useStored";

/** What stops sync until the person has dealt with it. */
export type SyncPause = "otherDiary" | "sessionLost";

export type SyncReport = SyncState &
  SyncActivity & { status: SyncStatus; pendingCount: number; pausedBy: SyncPause | undefined };

const syncs = new WeakMap<Runtime, Sync>();

/** Every screen shares the one sync of the open diary. */
function syncOf(runtime: Runtime): Sync {
  const sync = syncs.get(runtime) ?? createSync(runtime);
  syncs.set(runtime, sync);
  return sync;
}

export function useSync(): Sync {
  return syncOf(useRuntime());
}

function statusOf({ session }: SyncState, { running, problem }: SyncActivity): SyncStatus {
  if (!session) return "off";
  if (running) return "syncing";
  return problem ? "error" : "idle";
}

function pauseOf(state: SyncState, { problem }: SyncActivity): SyncPause | undefined {
  if (holdsOtherDiary(state)) return "otherDiary";
  return problem === "sessionLost" ? problem : undefined;
}

export function useSyncReport(): SyncReport | undefined {
  const activity = useStore(useSync().activity);
  const stored = useStored(["syncState"], [syncState.key, ...recordKinds], async (sql) => {
    const state = await readSyncState(sql);
    return { ...state, pendingCount: await countAwaitingSync(sql) };
  });
  if (!stored) return undefined;
  return {
    ...stored,
    ...activity,
    status: statusOf(stored, activity),
    pausedBy: pauseOf(stored, activity),
  };
}
