import fc from "fast-check";
import { activityKey } from "@/src/records/activityDay";
import { recordKinds } from "@/src/records/kinds";
import { exportJson } from "@/src/services/exportDiary";
import { setUpDiary } from "@/src/services/onboarding";
import { previewRestore, readBackup, restoreBackup } from "@/src/services/restoreDiary";
import { saveWeight } from "@/src/services/weights";
import { openDatabase } from "@/src/storage/openDatabase";
import { saveRecords, selectRecords, setDeleted } from "@/src/storage/records";
import { wipe } from "@/src/storage/wipe";
import { bytesOf, formatOneExport } from "@/tests/support/dataFiles";
import { NOW, TODAY } from "@/tests/support/dates";
import { aDrink, aFood, aTotalsEntry, eat, stored } from "@/tests/support/diary";
import { memorySqlite } from "@/tests/support/nodeSqlite";

const EARLIER = new Date("2027-01-01T10:00:00Z");
const LATER = new Date("2027-01-02T10:00:00Z");

/** A phone whose edits in `seed` were made at the given time. */
async function phone(seed, editedAt = NOW) {
  const database = await openDatabase({ sqlite: memorySqlite(), clock: { now: () => NOW } });
  if (seed) await database.write((tx) => seed({ ...tx, now: editedAt }));
  return database;
}

const exportOf = async (database) => (await exportJson(database, NOW)).text;

async function restore(database, text, { bringBack = false } = {}) {
  const backup = await readBackup(bytesOf(text));
  await database.write((tx) => restoreBackup(tx, backup, { bringBack, phoneUnits: "metric" }));
  return database;
}

async function everything(database, clauses = "") {
  const lists = {};
  for (const kind of recordKinds) {
    lists[kind] = await database.read((sql) => selectRecords(sql, kind, `${clauses} ORDER BY id`));
  }
  return lists;
}

const lunch = (fields) => (tx) =>
  saveRecords(tx, "foodEntry", [aTotalsEntry({ id: "lunch", ...fields })]);
const walk = (steps) => (tx) =>
  saveRecords(tx, "activityDay", [{ ...activityKey(TODAY), steps, kcalBurned: 0 }]);

it("restores an export of format 1 whole, and marks all of it for sync", async () => {
  const database = await restore(await phone(), formatOneExport);
  expect(await everything(database, "WHERE pending = 1")).toMatchObject(
    JSON.parse(formatOneExport).records,
  );
});

it("gives back the same records after export, delete and restore", async () => {
  const day = fc.record({
    date: fc.integer({ min: 10, max: 28 }).map((number) => `2026-02-${number}`),
    name: fc.string({ unit: "binary", minLength: 1 }),
    amount: fc.double({ min: 0.1, max: 5000, noNaN: true }),
    kg: fc.double({ min: 20, max: 400, noNaN: true }),
    ml: fc.integer({ min: 10, max: 3000 }),
    deleted: fc.boolean(),
  });
  const log = (days) => async (tx) => {
    await setUpDiary(tx, "imperial");
    for (const { date, name, amount, kg, ml, deleted } of days) {
      const { id, foodId } = await eat(tx, aFood({ name }), { amount, date });
      await setDeleted(tx, "foodEntry", [id], deleted);
      await saveRecords(tx, "foodChoice", [{ id: foodId, starred: true, countsAsWater: false }]);
      await saveRecords(tx, "foodEntry", [aTotalsEntry({ date, name })]);
      await saveRecords(tx, "waterEntry", [aDrink({ date, ml })]);
      await saveWeight(tx, { date, kg });
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(day), async (days) => {
      const database = await phone(log(days));
      const before = await everything(database);
      const file = await exportOf(database);
      await wipe(database);
      expect(await everything(await restore(database, file))).toEqual(before);
    }),
    { numRuns: 30 },
  );
});

describe("merging", () => {
  it.each([
    ["the file's", LATER, EARLIER, 100],
    ["the phone's", EARLIER, LATER, 200],
  ])("keeps %s version where it is newer", async (_, inFile, onPhone, kcal) => {
    const file = await exportOf(await phone(lunch({ kcal: 100 }), inFile));
    const database = await restore(await phone(lunch({ kcal: 200 }), onPhone), file);
    expect(await stored(database, "foodEntry")).toMatchObject([
      { kcal, updatedAt: LATER.toISOString() },
    ]);
  });

  it("lets the file's onboarding beat a new install's, as a fresh edit", async () => {
    const onboard = (kcalTarget) => (tx) => setUpDiary(tx, "metric", { targets: { kcalTarget } });
    const database = await restore(
      await phone(onboard(1800)),
      await exportOf(await phone(onboard(2400))),
    );
    expect(await stored(database, "goals")).toMatchObject([
      { kcalTarget: 2400, updatedAt: NOW.toISOString() },
    ]);
  });

  it.each([
    ["file", [9000, EARLIER], [300, LATER]],
    ["phone", [300, LATER], [9000, EARLIER]],
  ])("keeps the %s's higher step count, though it is older", async (_, inFile, onPhone) => {
    const walked = ([steps, when]) => phone(walk(steps), when);
    const database = await restore(await walked(onPhone), await exportOf(await walked(inFile)));
    expect(await stored(database, "activityDay")).toMatchObject([{ steps: 9000 }]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])("with bringBack %s, has %d of an entry deleted since", async (bringBack, count) => {
    const file = await exportOf(await phone(lunch(), EARLIER));
    const database = await restore(await phone(lunch({ deleted: true }), LATER), file, {
      bringBack,
    });
    expect(await stored(database, "foodEntry")).toHaveLength(count);
  });

  it("says beforehand that a newer deletion in the file removes an entry", async () => {
    const backup = await readBackup(
      bytesOf(await exportOf(await phone(lunch({ deleted: true }), LATER))),
    );
    const database = await phone(lunch(), EARLIER);
    expect(await database.read((sql) => previewRestore(sql, backup))).toMatchObject({
      add: 0,
      remove: 1,
    });
  });

  it("makes a cached search hit the person's own food again", async () => {
    const food = aFood({ source: "database" });
    const file = await exportOf(await phone((tx) => saveRecords(tx, "food", [food]), EARLIER));
    const cache = (tx) => saveRecords(tx, "food", [{ ...food, cachedAt: LATER.toISOString() }]);
    const [restored] = await stored(await restore(await phone(cache, LATER), file), "food");
    expect(restored).not.toHaveProperty("cachedAt");
  });

  it("sets the diary up even if the file has no profile", async () => {
    const database = await restore(await phone(), await exportOf(await phone(lunch())));
    expect(await stored(database, "profile")).toHaveLength(1);
  });
});
