import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { holdsOtherDiary, type SyncProgress } from "@/src/records/syncState";
import { readSyncState } from "@/src/storage/syncState";
import { exchange, SessionEndedError } from "./exchange";
import { problemOf, type AccountProblem, type Phone } from "./phone";

export type SyncActivity = {
  running: boolean;
  progress?: SyncProgress;
  /** Why the last sync failed. */
  problem?: AccountProblem;
  /** How many records the server turned down in the last sync. They are still pending. */
  refusedCount: number;
};

export type Sync = {
  activity: StoreApi<SyncActivity>;
  /** Does nothing while signed out. It never rejects: a failure shows in `activity`. */
  run(): Promise<void>;
  /** Forgets how the last sync went. */
  reset(): void;
};

export function createSync(phone: Phone): Sync {
  const activity = createStore<SyncActivity>(() => ({ running: false, refusedCount: 0 }));
  const mutex = new Mutex();
  let waiting: Promise<void> | undefined;

  async function syncOnce(): Promise<void> {
    try {
      const state = await phone.database.read(readSyncState);
      if (!state.session || state.deleting || holdsOtherDiary(state)) return;
      activity.setState({ running: true });
      const refusedCount = await exchange(phone, state.session, (progress) =>
        activity.setState({ progress }),
      );
      activity.setState({ problem: undefined, refusedCount });
    } catch (error) {
      if (!(error instanceof SessionEndedError)) activity.setState({ problem: problemOf(error) });
    }
    activity.setState({ running: false, progress: undefined });
  }

  return {
    activity,
    // One sync at a time. All who ask during it share the one that follows.
    run: () =>
      (waiting ??= mutex.runExclusive(() => {
        waiting = undefined;
        return syncOnce();
      })),
    reset: () => activity.setState({ problem: undefined, refusedCount: 0 }),
  };
}
