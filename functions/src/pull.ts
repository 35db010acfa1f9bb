import { syncLimits, type PullReply, type SyncRow } from "@/src/records/syncProtocol";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";
import { readInput, requireUid, type Call } from "./requests";
import { checkMaySync, recordsOf, rowIn, userDocument, userIn } from "./users";

const pullSchema = z.object({ format: z.int().positive(), cursor: z.int().nonnegative() });

export async function pull(call: Call): Promise<PullReply> {
  const uid = await requireUid(call);
  const { format, cursor } = readInput(call, pullSchema);
  const user = userIn(await userDocument(uid).get());
  checkMaySync(user, format);
  if (cursor >= user.seq) return { rows: [], cursor: user.seq, latest: user.seq };
  return readPage(uid, cursor, user.seq);
}

/** It stops at `latest`, since a row pushed meanwhile may be in a newer format. */
async function readPage(uid: string, after: number, latest: number): Promise<PullReply> {
  // Streamed, so that a thousand large records are never in memory together.
  const changes: AsyncIterable<unknown> = recordsOf(uid)
    .orderBy("seq")
    .startAfter(after)
    .endAt(latest)
    .limit(syncLimits.pullRows)
    .stream();

  const rows: SyncRow[] = [];
  let cursor = after;
  let size = 0;
  for await (const snapshot of changes as AsyncIterable<DocumentSnapshot>) {
    const row = rowIn(snapshot);
    size += row.body.length;
    if (size > syncLimits.batchSize) return { rows, cursor, latest };
    rows.push(row);
    cursor = snapshot.get("seq") as number;
  }
  return { rows, cursor: rows.length < syncLimits.pullRows ? latest : cursor, latest };
}
