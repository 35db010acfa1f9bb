import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { getFirestore } from "firebase-admin/firestore";
import { startMailServer } from "@/dev/cloud/mailServer";
import { EMULATOR_LOG } from "@/dev/cloud/project";
import { loginLimits } from "@/src/records/login";
import { aFood } from "@/tests/support/diary";
import { accountWithPhones, newPhone } from "./support/phone";
import { anAddress, call, documentsIn, newUser, nextSecond, PASSWORD } from "./support/server";

const inbox = [];
let mailServer;

const openInbox = async () => (mailServer = await startMailServer((mail) => inbox.push(mail)));
const closeInbox = () => new Promise((closed) => mailServer.close(closed));
const codeFor = (email) => inbox.findLast(({ to }) => to === email).body.match(/\d{6}/)[0];
const otherThan = (code) => (code === "000000" ? "111111" : "000000");
const verify = async (email, code) =>
  (await call("verifyLoginCode", { email, code })).error?.details;
const request = async (email, caller) =>
  (await call("requestLoginCode", { email }, { caller })).error?.details;

async function mailedCode(email = anAddress()) {
  await request(email);
  return { email, code: codeFor(email) };
}

async function signInByCode(phone, email) {
  await phone.cloud.requestCode(email);
  return phone.cloud.signInWithCode(email, codeFor(email));
}

/** The emulator's clock cannot be moved, so what it has stored is made older. */
async function passMinutes(minutes) {
  const earlier = (time) => time - minutes * 60_000;
  for (const quota of (await getFirestore().collection("loginQuotas").get()).docs) {
    await quota.ref.update({ sentAt: quota.get("sentAt").map(earlier) });
  }
  for (const code of (await getFirestore().collection("loginCodes").get()).docs) {
    await code.ref.update({ expiresAt: new Date(earlier(code.get("expiresAt").toMillis())) });
  }
}

beforeAll(openInbox);
afterAll(closeInbox);

beforeEach(async () => {
  for (const name of ["loginCodes", "loginQuotas"]) {
    const documents = await getFirestore().collection(name).listDocuments();
    await Promise.all(documents.map((document) => document.delete()));
  }
});

describe("a code", () => {
  it("signs in to the account of the address that it was mailed to", async () => {
    const { email, uid } = await newUser();
    expect(await signInByCode(await newPhone(), email)).toMatchObject({ uid, confirmed: true });
  });

  it("opens an account for an address that has none", async () => {
    const email = anAddress();
    const account = await signInByCode(await newPhone(), email);
    expect(account).toMatchObject({ email, confirmed: true, passwordRemoved: false });
  });

  it("goes to the trimmed, lower-case address", async () => {
    const email = anAddress();
    await request(` ${email.toUpperCase()} `);
    expect(await verify(email, codeFor(email))).toBeUndefined();
  });

  it("is stored neither as it is nor as a plain hash, and without its address", async () => {
    const { email, code } = await mailedCode();
    const [{ hash, ...rest }] = await documentsIn("loginCodes");
    const plain = (text) => createHash("sha256").update(text).digest("hex");
    expect([code, plain(code), plain(`${email} ${code}`)]).not.toContain(hash);
    expect(Object.keys(rest).sort()).toEqual(["expiresAt", "tries"]);
  });

  it("works once, even when two uses arrive together", async () => {
    const { email, code } = await mailedCode();
    const answers = await Promise.all([verify(email, code), verify(email, code)]);
    expect(answers.sort()).toEqual(["spentCode", undefined]);
  });

  it.each([
    [9, undefined],
    [10, "spentCode"],
  ])("after %i minutes is answered with the refusal %s", async (minutes, refusal) => {
    const { email, code } = await mailedCode();
    await passMinutes(minutes);
    expect(await verify(email, code)).toBe(refusal);
  });

  it.each([
    [4, undefined],
    [5, "spentCode"],
  ])("after %i wrong tries is answered with the refusal %s", async (tries, refusal) => {
    const { email, code } = await mailedCode();
    for (let count = 0; count < tries; count++) await verify(email, otherThan(code));
    expect(await verify(email, code)).toBe(refusal);
  });
});

describe("asking for a code", () => {
  it("is answered alike whether or not there is an account", async () => {
    const { email } = await newUser();
    const answer = await call("requestLoginCode", { email });
    expect(await call("requestLoginCode", { email: anAddress() })).toEqual(answer);
  });

  it("is refused a second time within a minute", async () => {
    const { email } = await mailedCode();
    expect(await request(email)).toBe("codeTooSoon");
  });

  it("is refused a sixth time within a day", async () => {
    const email = anAddress();
    const answers = [];
    for (let count = 0; count < 6; count++) {
      answers.push(await request(email));
      await passMinutes(120);
    }
    expect(answers).toEqual([...Array(5), "tooManyCodes"]);
  });

  it("is capped for one caller, whichever addresses they ask for", async () => {
    await request(anAddress(), "one caller");
    const sentAt = Array(loginLimits.codesPerCallerPerHour - 1).fill(Date.now());
    const quotas = await getFirestore().collection("loginQuotas").listDocuments();
    await Promise.all(quotas.map((quota) => quota.update({ sentAt })));

    expect(await request(anAddress(), "one caller")).toBeUndefined();
    expect(await request(anAddress(), "a disguise, one caller")).toBe("tooManyCodes");
  });
});

describe("an unconfirmed account", () => {
  it("loses its password to a code entered on another phone", async () => {
    const { email } = await newUser();
    const phone = await newPhone();
    expect(await signInByCode(phone, email)).toMatchObject({ passwordRemoved: true });
    await expect(phone.cloud.signIn(email, PASSWORD)).rejects.toThrow("wrongPassword");
  });

  it("loses its sessions to a code entered on another phone", async () => {
    const [{ email }, squatter] = await accountWithPhones({});
    await nextSecond();
    await signInByCode(await newPhone(), email);
    expect(await squatter.sync()).toMatchObject({ problem: "sessionLost" });
  });

  it("keeps its password for good once a code is entered while signed in", async () => {
    const [{ email, uid }, phone] = await accountWithPhones({});
    await signInByCode(phone, email);
    await passMinutes(1);
    await signInByCode(await newPhone(), email);
    expect(await phone.cloud.signIn(email, PASSWORD)).toEqual({ uid, email, confirmed: true });
  });
});

it("takes a new password after a code, and stays signed in", async () => {
  const { email, uid } = await newUser();
  const phone = await newPhone();
  await signInByCode(phone, email);
  await nextSecond();
  await phone.cloud.setPassword(uid, "a newer password");

  expect(await phone.cloud.pull(uid, 0)).toMatchObject({ rows: [] });
  expect(await phone.cloud.signIn(email, "a newer password")).toMatchObject({ uid });
});

it("says so when the mail cannot be sent", async () => {
  await closeInbox();
  const refusal = await request(anAddress());
  await openInbox();
  expect(refusal).toBe("mailFailed");
});

it("logs no code, address or diary content", async () => {
  const [{ email }, phone] = await accountWithPhones({});
  await signInByCode(phone, email);
  await phone.save("food", aFood({ name: "Pasta salad" }));
  await phone.sync();

  const log = readFileSync(EMULATOR_LOG, "utf8");
  expect(log).toContain('Finished "us-central1-verifyLoginCode"');
  expect(log.match(`@brimful|Pasta salad|[^.\\d]${codeFor(email)}`)).toBeNull();
});
