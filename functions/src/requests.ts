import type { Refusal } from "@/src/records/syncProtocol";
import { FirebaseAuthError, getAuth } from "firebase-admin/auth";
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from "firebase-functions/https";
import { z } from "zod";

export type Call = CallableRequest<unknown>;

const statuses: Record<Refusal, FunctionsErrorCode> = {
  badRequest: "invalid-argument",
  sessionLost: "unauthenticated",
  accountDeleted: "failed-precondition",
  appOutdated: "failed-precondition",
  serverOutdated: "failed-precondition",
  wrongCode: "permission-denied",
  spentCode: "permission-denied",
  codeTooSoon: "resource-exhausted",
  tooManyCodes: "resource-exhausted",
  mailFailed: "unavailable",
};

export function refusal(reason: Refusal, message: string = reason): HttpsError {
  return new HttpsError(statuses[reason], message, reason);
}

export function readInput<Input>(call: Call, schema: z.ZodType<Input>): Input {
  const input = schema.safeParse(call.data);
  if (!input.success) throw refusal("badRequest", z.prettifyError(input.error));
  return input.data;
}

const badTokenCodes = [
  "auth/argument-error",
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/user-disabled",
  "auth/user-not-found",
];

/** A callable does not check for revocation by itself, and on the emulator it checks nothing. */
export async function verifiedUid({ auth }: Call): Promise<string | undefined> {
  if (!auth) return undefined;
  try {
    return (await getAuth().verifyIdToken(auth.rawToken, true)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && badTokenCodes.includes(error.code)) return undefined;
    throw error;
  }
}

export async function requireUid(call: Call): Promise<string> {
  const uid = await verifiedUid(call);
  if (!uid) throw refusal("sessionLost");
  return uid;
}

/** For `catch`, where an account may be missing. */
export function ignoreMissingUser(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return undefined;
  throw error;
}
