import { changeSyncState, readSyncState } from "@/src/storage/syncState";
import { cloudOf, type Phone } from "./phone";
import { erasePhone } from "./session";

/** Signed in, the phone is erased only once the server says that the account is gone. */
export async function deleteAllData(phone: Phone): Promise<void> {
  const { database } = phone;
  const { session } = await database.read(readSyncState);
  if (!session) return erasePhone(phone);

  await database.write((tx) => changeSyncState(tx, { deleting: true }));
  try {
    await cloudOf(phone).deleteAccount(session.uid);
    await erasePhone(phone);
  } catch (error) {
    // Someone who is told that it failed may go on logging. No later launch may erase that.
    await database.write((tx) => changeSyncState(tx, { deleting: false }));
    throw error;
  }
}

/** Finishes a deletion that the app was closed during. */
export async function resumeDeletion(phone: Phone): Promise<void> {
  const { deleting } = await phone.database.read(readSyncState);
  if (deleting) await deleteAllData(phone);
}
