import type { Account } from "@/src/records/login";
import { PROFILE_ID } from "@/src/records/profile";
import type { Transaction } from "@/src/storage/database";
import { markAllPending } from "@/src/storage/pendingRows";
import { readRecord } from "@/src/storage/records";
import { changeSyncState, readSyncState } from "@/src/storage/syncState";
import { wipe } from "@/src/storage/wipe";
import type { Phone } from "./phone";

/** Notes a sign-in. The diary becomes that account's, unless it is another's already. */
export function beginSession({ database, device }: Phone, account: Account): Promise<void> {
  return database.write(async (tx) => {
    const { userId } = await readSyncState(tx);
    await changeSyncState(tx, { session: { ...account, id: device.ids.next() } });
    const hasDiary = (await readRecord(tx, "profile", PROFILE_ID)) !== null;
    if (!userId || !hasDiary) await handDiaryToSession(tx);
  });
}

async function handDiaryToSession(tx: Transaction): Promise<void> {
  const { session } = await readSyncState(tx);
  await changeSyncState(tx, { userId: session?.uid, cursor: 0, lastSyncAt: undefined });
}

/** Gives another account's diary to the one that is signed in. */
export function mergeOtherDiary({ database }: Phone): Promise<void> {
  return database.write(async (tx) => {
    await markAllPending(tx);
    await handDiaryToSession(tx);
  });
}

/** Erases another account's diary from the phone, and stays signed in. */
export async function eraseOtherDiary({ database, device }: Phone): Promise<void> {
  const { session } = await database.read(readSyncState);
  await device.files.clearCache();
  await wipe(database, (tx) => changeSyncState(tx, { session, userId: session?.uid }));
}

export async function signOutAndKeep({ database, device }: Phone): Promise<void> {
  await database.write((tx) => changeSyncState(tx, { session: undefined }));
  await device.cloud?.signOut();
}

/** Leaves the phone as a new install. An account, if there is one, keeps its copy. */
export async function erasePhone({ database, device }: Phone): Promise<void> {
  await device.files.clearCache();
  await wipe(database);
  await device.cloud?.signOut();
}

/** On iOS the keychain outlives a reinstall, so it can hold a session that the diary does not. */
export async function clearStraySession({ database, device }: Phone): Promise<void> {
  const { session } = await database.read(readSyncState);
  if (!session) await device.cloud?.signOut();
}
