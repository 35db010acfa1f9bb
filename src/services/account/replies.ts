import type { UnitSystem } from "@/src/records/profile";
import {
  keyOf,
  recordIn,
  type PullReply,
  type PushReply,
  type SyncRow,
} from "@/src/records/syncProtocol";
import { pickWinner } from "@/src/records/winner";
import { setUpDiary } from "@/src/services/onboarding";
import type { Transaction } from "@/src/storage/database";
import { clearPending, readPendingById } from "@/src/storage/pendingRows";
import { putRecords } from "@/src/storage/records";
import { changeSyncState, readSyncState } from "@/src/storage/syncState";

/** A page and its cursor are saved together, so a sync that is cut off resumes without a gap. */
export async function savePage(tx: Transaction, page: PullReply, units: UnitSystem): Promise<void> {
  await takeServerRows(tx, page.rows);
  // The profile may be on the last page. Until then defaults, which lose to it, open the diary.
  if (page.rows.length > 0) await setUpDiary(tx, units);
  await changeSyncState(tx, { cursor: page.cursor });
}

export async function savePushReply(
  tx: Transaction,
  sent: SyncRow[],
  reply: PushReply,
): Promise<void> {
  const refused = new Set(reply.refused.map(keyOf));
  const settled = sent.filter((row) => !refused.has(keyOf(row)));
  await clearPending(tx, settled);
  await takeServerRows(tx, reply.winners);
  // If no other phone wrote in between, there is no need to fetch these rows back.
  const { cursor } = await readSyncState(tx);
  await changeSyncState(tx, { cursor: cursor === reply.previous ? reply.latest : cursor });
}

/** A server row replaces the phone's, unless that is an unsent edit which will beat it. */
async function takeServerRows(tx: Transaction, rows: SyncRow[]): Promise<void> {
  for (const kind of new Set(rows.map((row) => row.kind))) {
    const records = rows.filter((row) => row.kind === kind).map(recordIn);
    const ids = records.map(({ id }) => id);
    const unsent = await readPendingById(tx, kind, ids);
    const taken = records.filter((record) => {
      const edit = unsent.get(record.id);
      return !edit || pickWinner(record, edit) === record;
    });
    await putRecords(tx, kind, taken, { pending: false });
  }
}
