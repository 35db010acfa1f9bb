import { syncState, type SyncState } from "@/src/records/syncState";
import type { Reader, Transaction } from "./database";
import { readSetting, saveSetting } from "./phoneSettings";

export function readSyncState(sql: Reader): Promise<SyncState> {
  return readSetting(sql, syncState);
}

export async function changeSyncState(tx: Transaction, changes: Partial<SyncState>): Promise<void> {
  await saveSetting(tx, syncState, { ...(await readSyncState(tx)), ...changes });
}
