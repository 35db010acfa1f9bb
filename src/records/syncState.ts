import { z } from "zod";
import { instantSchema } from "./fields";
import { accountSchema } from "./login";
import type { PhoneSetting } from "./phoneSetting";

/** Each sign-in has a new `id`, by which a sync knows that its own has ended. */
const sessionSchema = accountSchema.extend({ id: z.string() });
export type Session = z.infer<typeof sessionSchema>;

const syncStateSchema = z.object({
  /** Who is signed in. The tokens are in the keychain. */
  session: sessionSchema.optional(),
  /** The account that this diary belongs to. It outlasts a sign-out. */
  userId: z.string().optional(),
  /** This phone has that account's changes up to this sequence number. */
  cursor: z.int().nonnegative(),
  lastSyncAt: instantSchema.optional(),
  /** The server was asked to delete the account, and has not answered. */
  deleting: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const syncState: PhoneSetting<SyncState> = {
  key: "phone.sync",
  schema: syncStateSchema,
  initial: { cursor: 0, deleting: false },
};

export type SyncStatus = "off" | "idle" | "syncing" | "error";

/** Reported between calls, so a sync of one page and one batch has none. */
export type SyncProgress = { step: "fetching" | "sending"; done: number; total: number };

/** Then nothing syncs until the person has chosen to merge the diary or erase it. */
export function holdsOtherDiary({ session, userId }: SyncState): boolean {
  return session !== undefined && session.uid !== userId;
}
