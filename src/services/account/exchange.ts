import { fitBatch, syncLimits } from "@/src/records/syncProtocol";
import type { Session, SyncProgress } from "@/src/records/syncState";
import type { Database, Reader } from "@/src/storage/database";
import { countPending, readPendingRows, type Bookmarks } from "@/src/storage/pendingRows";
import { changeSyncState, readSyncState } from "@/src/storage/syncState";
import { cloudOf, type Phone } from "./phone";
import { savePage, savePushReply } from "./replies";

type OnProgress = (progress: SyncProgress) => void;

/** The person signed out or erased the phone while a sync was under way. */
export class SessionEndedError extends Error {}

/** Fetches the account's changes, then sends the phone's. Returns how many were refused. */
export async function exchange(
  { database, device }: Phone,
  session: Session,
  onProgress: OnProgress,
): Promise<number> {
  const phone = { device, database: onlyDuring(session, database) };
  await fetchChanges(phone, session.uid, onProgress);
  const refusedCount = await sendChanges(phone, session.uid, onProgress);
  await phone.database.write((tx) => changeSyncState(tx, { lastSyncAt: tx.now.toISOString() }));
  return refusedCount;
}

/** The database for as long as a session lasts, so that a late reply cannot refill an erased one. */
function onlyDuring(session: Session, database: Database): Database {
  function guarded<Sql extends Reader, Result>(work: (sql: Sql) => Promise<Result>) {
    return async (sql: Sql): Promise<Result> => {
      if ((await readSyncState(sql)).session?.id !== session.id) throw new SessionEndedError();
      return work(sql);
    };
  }
  return {
    ...database,
    read: (work) => database.read(guarded(work)),
    write: (work) => database.write(guarded(work)),
  };
}

async function fetchChanges(phone: Phone, uid: string, onProgress: OnProgress): Promise<void> {
  const { database, device } = phone;
  while (true) {
    const { cursor } = await database.read(readSyncState);
    const page = await cloudOf(phone).pull(uid, cursor);
    await database.write((tx) => savePage(tx, page, device.region.units));
    if (page.cursor >= page.latest) return;
    onProgress({ step: "fetching", done: page.cursor, total: page.latest });
  }
}

/** Goes through the pending rows once, so that a refused one is not met again. */
async function sendChanges(phone: Phone, uid: string, onProgress: OnProgress): Promise<number> {
  const { database } = phone;
  const total = await database.read(countPending);
  const sentUpTo: Bookmarks = {};
  let done = 0;
  let refusedCount = 0;
  while (true) {
    const rows = fitBatch(
      await database.read((sql) => readPendingRows(sql, sentUpTo, syncLimits.pushRows)),
    );
    if (rows.length === 0) return refusedCount;
    const reply = await cloudOf(phone).push(uid, rows);
    await database.write((tx) => savePushReply(tx, rows, reply));
    for (const { kind, id } of rows) sentUpTo[kind] = id;
    refusedCount += reply.refused.length;
    done += rows.length;
    if (done < total) onProgress({ step: "sending", done, total });
  }
}
