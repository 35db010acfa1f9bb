import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { startMailServer } from "@/dev/cloud/mailServer";
import { deleteAllData, resumeDeletion } from "@/src/services/account/deletion";
import { erasePhone } from "@/src/services/account/session";
import { aDrink, aFood, eat } from "@/tests/support/diary";
import { diaryOnDisk, everyRow } from "@/tests/support/wiped";
import { accountWithPhones, beforeReplyTo, offline } from "./support/phone";
import { serverRecords } from "./support/server";

const markerOf = (uid) => getFirestore().doc(`users/${uid}`);
const accountExists = async (uid) => (await getAuth().getUsers([{ uid }])).users.length > 0;
const never = () => new Promise(() => {});

it("check 12: signed in, deleting all data leaves no rows, account, session or food name", async () => {
  const { sqlite, filesHold } = diaryOnDisk();
  const [{ uid }, phone] = await accountWithPhones({ sqlite });
  await phone.database.write((tx) => eat(tx, aFood({ name: "Pasta salad" })));
  await phone.save("waterEntry", ...Array.from({ length: 600 }, () => aDrink()));
  await phone.sync();

  await deleteAllData(phone);

  expect(await serverRecords(uid)).toEqual([]);
  expect(await accountExists(uid)).toBe(false);
  expect(await everyRow(phone.database)).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(filesHold("Pasta salad")).toBe(false);
});

it("leaves on the server only a marker that expires", async () => {
  const [{ uid }, phone] = await accountWithPhones({});
  await deleteAllData(phone);
  const marker = await markerOf(uid).get();
  expect(marker.data()).toEqual({ deleted: true, expiresAt: expect.anything() });
});

it("deletes the account's login code", async () => {
  const [{ email }, phone] = await accountWithPhones({});
  let code;
  const mailServer = await startMailServer(({ body }) => ([code] = body.match(/\d{6}/)));
  await phone.cloud.requestCode(email).finally(() => mailServer.close());
  await deleteAllData(phone);
  await expect(phone.cloud.signInWithCode(email, code)).rejects.toThrow("spentCode");
});

it("takes no push from a second phone once a deletion has begun", async () => {
  const [{ uid }, phone] = await accountWithPhones({});
  await phone.save("waterEntry", aDrink());
  phone.network = beforeReplyTo("pull", () => markerOf(uid).set({ deleted: true }));
  expect(await phone.sync()).toMatchObject({ problem: "accountDeleted" });
  expect(await serverRecords(uid, "waterEntry")).toEqual([]);
});

it("leaves a second phone its diary", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  await b.save("waterEntry", aDrink());
  await deleteAllData(a);
  expect(await b.sync()).toMatchObject({ problem: "sessionLost" });
  expect(await b.stored("waterEntry")).toHaveLength(1);
});

it("lets a sync that was under way bring nothing back", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  await b.save("waterEntry", aDrink());
  await b.sync();
  a.network = beforeReplyTo("pull", () => deleteAllData(a));
  await a.sync();
  expect(await everyRow(a.database)).toEqual([]);
});

it("fetches the whole diary after erasing and signing in again, despite a late reply", async () => {
  const [account, phone] = await accountWithPhones({});
  await phone.save("waterEntry", aDrink());
  await phone.sync();
  phone.network = beforeReplyTo("pull", () => erasePhone(phone).then(() => phone.signIn(account)));
  await phone.sync();
  await phone.sync();
  expect(await phone.stored("waterEntry")).toHaveLength(1);
});

it.each([
  ["before the server heard of it", async () => {}],
  ["after the server deleted the account", (send) => send()],
])("finishes at launch a deletion that was cut off %s", async (_, untilKilled) => {
  const [{ uid }, killed] = await accountWithPhones({});
  await new Promise((kill) => {
    killed.network = (_, send) => untilKilled(send).then(kill).then(never);
    deleteAllData(killed);
  });

  const phone = await killed.relaunch();
  await resumeDeletion(phone);

  expect(await accountExists(uid)).toBe(false);
  expect(await everyRow(phone.database)).toEqual([]);
});

it("erases nothing, then or at the next launch, when the server cannot be reached", async () => {
  const [{ uid }, phone] = await accountWithPhones({});
  phone.network = offline;
  await expect(deleteAllData(phone)).rejects.toThrow("unreachable");
  await resumeDeletion(await phone.relaunch());
  expect(await phone.stored("profile")).toHaveLength(1);
  expect(await accountExists(uid)).toBe(true);
});

it("does not take a lost session for a deleted account", async () => {
  const [, before] = await accountWithPhones({});
  before.keychain.clear();
  const phone = await before.relaunch();
  await expect(deleteAllData(phone)).rejects.toThrow("sessionLost");
  expect(await phone.stored("profile")).toHaveLength(1);
});
