import { randomBytes } from "node:crypto";
import { emailSchema, loginCodeSchema, type CodeReply } from "@/src/records/login";
import { getAuth } from "firebase-admin/auth";
import { z } from "zod";
import { issueCode, redeemCode } from "./codes";
import { sendCodeMail } from "./mail";
import { ignoreMissingUser, readInput, verifiedUid, type Call } from "./requests";

/** It never looks for an account, so neither its answer nor its timing can give one away. */
export async function mailCode(call: Call): Promise<void> {
  const { email } = readInput(call, z.object({ email: emailSchema }));
  await sendCodeMail(email, await issueCode(email, callerOf(call)));
}

/** Google's proxy appends the address that it saw. Earlier entries are the caller's own words. */
function callerOf({ rawRequest }: Call): string {
  return rawRequest.header("x-forwarded-for")?.split(",").at(-1)?.trim() ?? "direct";
}

/** An address without an account gets one. */
export async function signInWithCode(call: Call): Promise<CodeReply> {
  const { email, code } = readInput(call, z.object({ email: emailSchema, code: loginCodeSchema }));
  await redeemCode(email, code);

  const auth = getAuth();
  const { uid, emailVerified } =
    (await auth.getUserByEmail(email).catch(ignoreMissingUser)) ??
    (await auth.createUser({ email, emailVerified: true }));

  // Anyone can register a password on an address that is not theirs. Its owner now locks them out.
  const passwordRemoved = !emailVerified && (await verifiedUid(call)) !== uid;
  if (passwordRemoved) {
    await auth.updateUser(uid, { password: randomBytes(48).toString("base64") });
    await auth.revokeRefreshTokens(uid);
  }
  if (!emailVerified) await auth.updateUser(uid, { emailVerified: true });
  return { token: await auth.createCustomToken(uid), passwordRemoved };
}
