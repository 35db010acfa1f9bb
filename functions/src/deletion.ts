import { idSchema } from "@/src/records/fields";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";
import { forgetCode } from "./codes";
import { ignoreMissingUser, readInput, refusal, verifiedUid, type Call } from "./requests";
import { recordsOf, userDocument, userIn } from "./users";

const BATCH_ROWS = 500;

/** How long a phone that missed the answer can still learn that its account is gone. */
const MARKER_MS = 30 * 86_400_000;

/**
 * Only the owner can begin a deletion. Finishing one takes no token, because the phone's session
 * ends with the account, perhaps before it has heard the answer.
 */
export async function eraseAccount(call: Call): Promise<void> {
  const { uid } = readInput(call, z.object({ uid: idSchema }));
  const marker = userDocument(uid);
  const before = await marker.get();
  if (before.get("expiresAt")) return;
  if (!userIn(before).deleted) {
    if ((await verifiedUid(call)) !== uid) throw refusal("sessionLost");
    // From here on every push is refused, so no other phone can bring rows back.
    await marker.set({ deleted: true });
  }

  await deleteRecords(uid);
  const account = await getAuth().getUser(uid).catch(ignoreMissingUser);
  if (account?.email) await forgetCode(account.email);
  await getAuth().deleteUser(uid).catch(ignoreMissingUser);
  await marker.update({ expiresAt: new Date(Date.now() + MARKER_MS) });
}

/** In batches: on a diary of some years, `recursiveDelete` outlasts the phone's patience. */
async function deleteRecords(uid: string): Promise<void> {
  const remaining = recordsOf(uid).select().limit(BATCH_ROWS);
  for (let page = await remaining.get(); !page.empty; page = await remaining.get()) {
    const batch = getFirestore().batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
