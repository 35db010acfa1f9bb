import { recordKinds, type RecordKind, type RecordOf } from "@/src/records/kinds";
import type { SyncRow } from "@/src/records/syncProtocol";
import type { Reader, Transaction } from "./database";
import { selectRecords, tables } from "./records";
import { readSyncState } from "./syncState";

/** The last id of each kind that has been dealt with. */
export type Bookmarks = Partial<Record<RecordKind, string>>;

export async function countPending(sql: Reader): Promise<number> {
  const counts = recordKinds.map(
    (kind) => `(SELECT COUNT(*) FROM ${tables[kind]} WHERE pending = 1)`,
  );
  const [row] = await sql.all<{ total: number }>(`SELECT ${counts.join(" + ")} AS total`);
  return row?.total ?? 0;
}

/** Without an account every row is pending, and counting them would grow with the diary. */
export async function countAwaitingSync(sql: Reader): Promise<number> {
  return (await readSyncState(sql)).session ? countPending(sql) : 0;
}

export async function readPendingRows(
  sql: Reader,
  after: Bookmarks,
  count: number,
): Promise<SyncRow[]> {
  const rows: SyncRow[] = [];
  for (const kind of recordKinds) {
    const found = await sql.all<SyncRow>(
      `SELECT ? AS kind, id, body FROM ${tables[kind]}
       WHERE pending = 1 AND id > ? ORDER BY id LIMIT ?`,
      [kind, after[kind] ?? "", count - rows.length],
    );
    rows.push(...found);
  }
  return rows;
}

export async function readPendingById<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  ids: string[],
): Promise<Map<string, RecordOf[Kind]>> {
  const clauses = "WHERE pending = 1 AND id IN (SELECT value FROM json_each(?))";
  const records = await selectRecords(sql, kind, clauses, [JSON.stringify(ids)]);
  return new Map(records.map((record) => [record.id, record]));
}

/** A row that was edited after it was sent stays pending. */
export async function clearPending(tx: Transaction, sent: SyncRow[]): Promise<void> {
  for (const kind of new Set(sent.map((row) => row.kind))) {
    await tx.run(
      `UPDATE ${tables[kind]} SET pending = 0
       WHERE (id, body) IN (SELECT value ->> '$.id', value ->> '$.body' FROM json_each(?))`,
      [JSON.stringify(sent.filter((row) => row.kind === kind))],
    );
  }
}

/** Cached search hits are no part of the diary, and are left out. */
export async function markAllPending(tx: Transaction): Promise<void> {
  for (const kind of recordKinds) {
    const filter = kind === "food" ? "WHERE cached_at IS NULL" : "";
    await tx.run(`UPDATE ${tables[kind]} SET pending = 1 ${filter}`);
  }
}
