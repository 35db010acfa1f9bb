import { FORMAT_VERSION } from "@/src/records/kinds";
import type { SyncRow } from "@/src/records/syncProtocol";
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
} from "firebase-admin/firestore";
import { z } from "zod";
import { refusal } from "./requests";

const userSchema = z.object({
  /** The sequence number of the account's last change. */
  seq: z.int().default(0),
  /** The newest format that any of its records was written in. */
  format: z.int().default(0),
  deleted: z.boolean().default(false),
});
type User = z.infer<typeof userSchema>;

export function userDocument(uid: string): DocumentReference {
  return getFirestore().collection("users").doc(uid);
}

export function recordsOf(uid: string): CollectionReference {
  return userDocument(uid).collection("records");
}

export function userIn(snapshot: DocumentSnapshot): User {
  return userSchema.parse(snapshot.data() ?? {});
}

export function rowIn(snapshot: DocumentSnapshot): SyncRow {
  const { kind, id, body } = snapshot.data() as SyncRow;
  return { kind, id, body };
}

/** Whichever side knows only an older format would strip the fields that are new. */
export function checkMaySync(user: User, appFormat: number): void {
  if (user.deleted) throw refusal("accountDeleted");
  if (appFormat < user.format) throw refusal("appOutdated");
  if (appFormat > FORMAT_VERSION) throw refusal("serverOutdated");
}
