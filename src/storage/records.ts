import type { SqlValue } from "@/src/ports/sqlite";
import {
  recordSchemas,
  sameContent,
  type DraftOf,
  type RecordKind,
  type RecordOf,
} from "@/src/records/kinds";
import { nextStamp } from "@/src/records/stamps";
import type { Reader, Transaction } from "./database";

export const tables: Record<RecordKind, string> = {
  profile: "profile",
  goals: "goals",
  containers: "containers",
  food: "foods",
  foodChoice: "food_choices",
  foodEntry: "food_entries",
  waterEntry: "water_entries",
  weightEntry: "weight_entries",
  activityDay: "activity_days",
};

/** `clauses` is SQL written in this folder; whatever a person typed goes in `params`. */
export async function selectRecords<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  clauses: string,
  params: SqlValue[] = [],
): Promise<RecordOf[Kind][]> {
  const rows = await sql.all<{ body: string }>(
    `SELECT body FROM ${tables[kind]} ${clauses}`,
    params,
  );
  return rows.map((row) => JSON.parse(row.body) as RecordOf[Kind]);
}

/** The stored records with these ids, tombstones included. */
export async function readRecordsById<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  ids: string[],
): Promise<Map<string, RecordOf[Kind]>> {
  const records = await selectRecords(sql, kind, "WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
  return new Map(records.map((record) => [record.id, record]));
}

/** One record, or null if it is missing or deleted. */
export async function readRecord<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  id: string,
): Promise<RecordOf[Kind] | null> {
  const [record] = await selectRecords(sql, kind, "WHERE id = ? AND deleted = 0", [id]);
  return record ?? null;
}

/** Stores parsed records with the stamps that they have. For an edit, use `saveRecords`. */
export async function putRecords<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  records: RecordOf[Kind][],
  { pending }: { pending: boolean },
): Promise<void> {
  if (records.length === 0) return;
  // SQLite needs the WHERE to tell an upsert's ON from a join's.
  await tx.run(
    `INSERT INTO ${tables[kind]} (id, pending, body)
     SELECT value ->> '$.id', ?, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET pending = excluded.pending, body = excluded.body`,
    [Number(pending), JSON.stringify(records)],
  );
  tx.touch(kind);
}

/**
 * Every edit passes through here, to be checked, stamped and marked for sync. A draft that equals
 * the stored record is no edit, and is left alone.
 */
export async function saveRecords<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  drafts: DraftOf[Kind][],
): Promise<void> {
  const stored = await readRecordsById(
    tx,
    kind,
    drafts.map((draft) => draft.id),
  );
  const edits = drafts.flatMap((draft) => {
    const previous = stored.get(draft.id);
    const record = recordSchemas[kind].parse({
      ...draft,
      deleted: draft.deleted ?? false,
      updatedAt: nextStamp(tx.now, previous?.updatedAt),
    });
    return previous && sameContent(record, previous) ? [] : [record];
  });
  await putRecords(tx, kind, edits, { pending: true });
}

/** Turns records into tombstones, or brings them back. */
export async function setDeleted(
  tx: Transaction,
  kind: RecordKind,
  ids: string[],
  deleted: boolean,
): Promise<void> {
  const stored = await readRecordsById(tx, kind, ids);
  await saveRecords(
    tx,
    kind,
    [...stored.values()].map((record) => ({ ...record, deleted })),
  );
}
