import {
  checkRecord,
  openBackup,
  type AnyRecord,
  type Backup,
} from "@/src/features/backup/backupFile";
import { mergeOutcome, type MergeOutcome } from "@/src/features/backup/mergeRule";
import { textOf } from "@/src/features/files/fileText";
import type { RecordKind } from "@/src/records/kinds";
import type { UnitSystem } from "@/src/records/profile";
import type { Reader, Transaction } from "@/src/storage/database";
import { putRecords, readRecordsById, saveRecords } from "@/src/storage/records";
import { inBatches, type OnProgress } from "./batches";
import { setUpDiary } from "./onboarding";

export type RestoreCounts = Record<MergeOutcome, number>;

export type RestoreOptions = {
  /** Whether records that were deleted after the export come back. */
  bringBack: boolean;
  phoneUnits: UnitSystem;
};

/** Checks every record of an export. One bad record refuses the whole file. */
export async function readBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<Backup> {
  const checked = new Map<RecordKind, Map<string, AnyRecord>>();

  function check(kind: RecordKind, batch: unknown[]): void {
    const byId = checked.get(kind) ?? new Map<string, AnyRecord>();
    for (const item of batch) {
      const record = checkRecord(kind, item, byId);
      byId.set(record.id, record);
    }
    checked.set(kind, byId);
  }

  await inBatches(openBackup(textOf(bytes)), check, onProgress);
  return [...checked].map(([kind, byId]) => ({ kind, records: [...byId.values()] }));
}

function readStored(
  sql: Reader,
  kind: RecordKind,
  batch: AnyRecord[],
): Promise<Map<string, AnyRecord>> {
  const ids = batch.map(({ id }) => id);
  return readRecordsById(sql, kind, ids);
}

/** What restoring would do. A tombstone counts only where it removes something. */
export async function previewRestore(sql: Reader, backup: Backup): Promise<RestoreCounts> {
  const counts = { add: 0, replace: 0, remove: 0, keep: 0, deletedSince: 0 };
  await inBatches(backup, async (kind, batch) => {
    const stored = await readStored(sql, kind, batch);
    for (const record of batch) {
      const outcome = mergeOutcome(record, stored.get(record.id));
      if (!record.deleted || outcome === "remove") counts[outcome]++;
    }
  });
  return counts;
}

/** Merges with the diary as it is now, which a sync may have changed since the preview. */
export async function restoreBackup(
  tx: Transaction,
  backup: Backup,
  { bringBack, phoneUnits }: RestoreOptions,
  onProgress?: OnProgress,
): Promise<void> {
  async function merge(kind: RecordKind, batch: AnyRecord[]): Promise<void> {
    const stored = await readStored(tx, kind, batch);
    const withOwnStamp: AnyRecord[] = [];
    const asFreshEdit: AnyRecord[] = [];
    for (const record of batch) {
      const previous = stored.get(record.id);
      const outcome = mergeOutcome(record, previous);
      if (outcome === "keep" || (outcome === "deletedSince" && !bringBack)) continue;
      // Sync would undo a record that is stamped no later than the one it replaces.
      if (previous && record.updatedAt <= previous.updatedAt) asFreshEdit.push(record);
      else withOwnStamp.push(record);
    }
    await putRecords(tx, kind, withOwnStamp, { pending: true });
    await saveRecords(tx, kind, asFreshEdit);
  }

  await inBatches(backup, merge, onProgress);
  // Even a file without a profile leaves a diary that opens.
  await setUpDiary(tx, phoneUnits);
}
