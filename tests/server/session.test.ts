import { authUrl } from "@/dev/cloud/emulatorCloud";
import { UNEDITED_STAMP } from "@/src/records/stamps";
import {
  clearStraySession,
  eraseOtherDiary,
  mergeOtherDiary,
  signOutAndKeep,
} from "@/src/services/account/session";
import { putRecords } from "@/src/storage/records";
import { NOW } from "@/tests/support/dates";
import { aDrink, aFood } from "@/tests/support/diary";
import { accountWithPhones, newPhone } from "./support/phone";
import { anAddress, newUser, nextSecond, PASSWORD, serverRecords } from "./support/server";

const realFetch = fetch;
const stopTime = () => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

afterEach(() => jest.useRealTimers());

/** Answers the requests to Firebase Authentication in its place. */
function replaceAuthServer(answer) {
  return jest
    .spyOn(globalThis, "fetch")
    .mockImplementation((url, ...rest) =>
      url.startsWith(authUrl) ? answer() : realFetch(url, ...rest),
    );
}

const unavailable = async () =>
  Response.json({ error: { message: "UNAVAILABLE" } }, { status: 503 });

describe("signing in", () => {
  it("is refused alike for a wrong password and an unknown address", async () => {
    const { email } = await newUser();
    const { cloud } = await newPhone();
    await expect(cloud.signIn(email, "not the password")).rejects.toThrow("wrongPassword");
    await expect(cloud.signIn(anAddress(), PASSWORD)).rejects.toThrow("wrongPassword");
  });

  it("cannot create a second account for an address", async () => {
    const { email } = await newUser();
    const { cloud } = await newPhone();
    await expect(cloud.signUp(email, PASSWORD)).rejects.toThrow("addressTaken");
  });

  it("fails as unreachable without a network", async () => {
    const [user, phone] = [await newUser(), await newPhone()];
    // Firebase leaves its own timeout running when a request fails.
    stopTime();
    replaceAuthServer(() => Promise.reject(new TypeError("Network request failed")));
    await expect(phone.signIn(user)).rejects.toThrow("unreachable");
  });

  it("gives up after 20 s, and stays signed out when the answer comes later", async () => {
    const [user, phone] = [await newUser(), await newPhone()];
    stopTime();
    const attempt = phone.signIn(user);
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();

    await expect(attempt).rejects.toThrow("unreachable");
    await nextSecond();
    expect(phone.keychain.size).toBe(0);
  });
});

describe("the session", () => {
  it("is taken from the keychain at the next launch", async () => {
    const [{ uid }, phone] = await accountWithPhones({});
    const relaunched = await phone.relaunch();
    await relaunched.save("waterEntry", aDrink());
    await relaunched.sync();
    expect(await serverRecords(uid, "waterEntry")).toHaveLength(1);
  });

  it("leaves the keychain on signing out", async () => {
    const [, phone] = await accountWithPhones({});
    await signOutAndKeep(phone);
    expect(phone.keychain.size).toBe(0);
  });

  it("is cleared after a reinstall, without a request", async () => {
    const [, { keychain }] = await accountWithPhones({});
    const requests = jest.spyOn(globalThis, "fetch");
    const reinstalled = await newPhone({ keychain });
    await clearStraySession(reinstalled);
    await reinstalled.sync();
    expect(keychain.size).toBe(0);
    expect(requests).not.toHaveBeenCalled();
  });

  it("is lost to a 503 at launch, but no change is", async () => {
    const [account, before] = await accountWithPhones({});
    await before.save("waterEntry", aDrink());
    const outage = replaceAuthServer(unavailable);
    const phone = await before.relaunch();
    expect(await phone.sync()).toMatchObject({ problem: "sessionLost" });

    outage.mockRestore();
    await phone.signIn(account);
    await phone.sync();
    expect(await serverRecords(account.uid, "waterEntry")).toHaveLength(1);
  });

  it("is not taken for lost when its token cannot be renewed for the moment", async () => {
    const [, phone] = await accountWithPhones({});
    replaceAuthServer(unavailable);
    const inTwoHours = Date.now() + 2 * 3_600_000;
    jest.spyOn(Date, "now").mockReturnValue(inTwoHours);
    expect(await phone.sync()).toMatchObject({ problem: "unreachable" });
  });
});

describe("a phone with one account's diary, signed in to another", () => {
  let phone, bob;

  beforeEach(async () => {
    const [, adasPhone] = await accountWithPhones({});
    const [bobsAccount, bobsPhone] = await accountWithPhones({});
    [phone, bob] = [adasPhone, bobsAccount];
    await bobsPhone.save("waterEntry", aDrink({ id: "bobs" }));
    await bobsPhone.sync();
    await phone.save("waterEntry", aDrink({ id: "adas" }));
    await phone.sync();
    await signOutAndKeep(phone);
    await phone.signIn(bob);
    phone.calls = [];
  });

  it("syncs nothing unasked", async () => {
    await phone.sync();
    expect(phone.calls).toEqual([]);
  });

  it("ends with both diaries on both sides after merging", async () => {
    await mergeOtherDiary(phone);
    await phone.sync();
    const both = [{ id: "adas" }, { id: "bobs" }];
    expect(await phone.stored("waterEntry")).toMatchObject(both);
    expect(await serverRecords(bob.uid, "waterEntry")).toMatchObject(both);
  });

  it("leaves cached search hits out of a merge", async () => {
    const hit = aFood({ cachedAt: NOW.toISOString(), updatedAt: UNEDITED_STAMP, deleted: false });
    await phone.database.write((tx) => putRecords(tx, "food", [hit], { pending: false }));
    await mergeOtherDiary(phone);
    await phone.sync();
    expect(await serverRecords(bob.uid, "food")).toEqual([]);
  });

  it("ends with only the new account's diary after erasing", async () => {
    await eraseOtherDiary(phone);
    await phone.sync();
    expect(await phone.stored("waterEntry")).toMatchObject([{ id: "bobs" }]);
    expect(await serverRecords(bob.uid, "waterEntry")).toMatchObject([{ id: "bobs" }]);
  });
});
