import { recordKinds, recordSchemas } from "@/src/records/kinds";
import {
  keyOf,
  recordIn,
  syncLimits,
  type PushReply,
  type SyncRow,
} from "@/src/records/syncProtocol";
import { pickWinner } from "@/src/records/winner";

type SentRow = { kind: string; id: string; body: string };

/** Sets the bad rows aside, and strips from the good ones whatever their schema does not name. */
export function checkRows(rows: SentRow[]): { valid: SyncRow[]; refused: PushReply["refused"] } {
  const valid: SyncRow[] = [];
  const refused: PushReply["refused"] = [];
  for (const row of rows) {
    const tooLarge = row.body.length > syncLimits.recordSize;
    const cleaned = tooLarge ? undefined : clean(row);
    if (cleaned) valid.push(cleaned);
    else refused.push({ kind: row.kind, id: row.id, reason: tooLarge ? "tooLarge" : "invalid" });
  }
  return { valid, refused };
}

function clean(row: SentRow): SyncRow | undefined {
  const kind = recordKinds.find((known) => known === row.kind);
  if (!kind) return undefined;
  try {
    const record = recordSchemas[kind].parse(JSON.parse(row.body));
    return record.id === row.id ? { kind, id: row.id, body: JSON.stringify(record) } : undefined;
  } catch {
    return undefined;
  }
}

/** The offered rows to store, and the held rows that beat the others. `held` is by `keyOf`. */
export function judgeRows(
  offered: SyncRow[],
  held: ReadonlyMap<string, SyncRow>,
): { accepted: SyncRow[]; winners: SyncRow[] } {
  const accepted: SyncRow[] = [];
  const winners: SyncRow[] = [];
  for (const row of offered) {
    const rival = held.get(keyOf(row));
    const record = recordIn(row);
    if (!rival || pickWinner(recordIn(rival), record) === record) accepted.push(row);
    else winners.push(rival);
  }
  return { accepted, winners };
}
