import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import { loginLimits } from "@/src/records/login";
import {
  getFirestore,
  type DocumentReference,
  type Timestamp,
  type Transaction,
} from "firebase-admin/firestore";
import { refusal } from "./requests";
import { loginSecret } from "./settings";

type StoredCode = { hash: string; tries: number; expiresAt: Timestamp };

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Keyed, because a plain hash of six digits or of an address is undone by trying them all. */
function digest(text: string): string {
  return createHmac("sha256", loginSecret.value()).update(text).digest("hex");
}

function codeDocument(email: string): DocumentReference {
  return getFirestore().collection("loginCodes").doc(digest(email));
}

type Quota = { sentAt: number[]; spend: () => void };

/** When codes were sent for an address or a caller, within the last `spanMs`. */
async function readQuota(tx: Transaction, subject: string, spanMs: number): Promise<Quota> {
  const document = getFirestore().collection("loginQuotas").doc(digest(subject));
  const stored = (await tx.get(document)).get("sentAt") as number[] | undefined;
  const now = Date.now();
  const sentAt = stored?.filter((time) => time > now - spanMs) ?? [];
  return {
    sentAt,
    spend: () => tx.set(document, { sentAt: [...sentAt, now], expiresAt: new Date(now + spanMs) }),
  };
}

/** Makes a code, which replaces any earlier one for that address. */
export async function issueCode(email: string, caller: string): Promise<string> {
  const { codeDigits, codeMinutes, resendSeconds } = loginLimits;
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, "0");

  await getFirestore().runTransaction(async (tx) => {
    const byAddress = await readQuota(tx, `address ${email}`, DAY_MS);
    const byCaller = await readQuota(tx, `caller ${caller}`, HOUR_MS);
    if (byAddress.sentAt.some((time) => time > Date.now() - resendSeconds * 1000)) {
      throw refusal("codeTooSoon");
    }
    if (
      byAddress.sentAt.length >= loginLimits.codesPerAddressPerDay ||
      byCaller.sentAt.length >= loginLimits.codesPerCallerPerHour
    ) {
      throw refusal("tooManyCodes");
    }
    byAddress.spend();
    byCaller.spend();
    tx.set(codeDocument(email), {
      hash: digest(`${email} ${code}`),
      tries: 0,
      expiresAt: new Date(Date.now() + codeMinutes * 60_000),
    });
  });
  return code;
}

/** Uses a code up, or refuses it. */
export async function redeemCode(email: string, code: string): Promise<void> {
  const document = codeDocument(email);
  const problem = await getFirestore().runTransaction(async (tx) => {
    const stored = (await tx.get(document)).data() as StoredCode | undefined;
    if (!stored || stored.tries >= loginLimits.triesPerCode) return "spentCode";
    if (stored.expiresAt.toMillis() <= Date.now()) return "spentCode";
    if (!timingSafeEqual(Buffer.from(stored.hash), Buffer.from(digest(`${email} ${code}`)))) {
      tx.update(document, { tries: stored.tries + 1 });
      return "wrongCode";
    }
    tx.delete(document);
    return undefined;
  });
  // Thrown inside the transaction, it would roll back the count of tries.
  if (problem) throw refusal(problem);
}

export async function forgetCode(email: string): Promise<void> {
  await codeDocument(email).delete();
}
