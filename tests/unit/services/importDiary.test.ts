import { readDiaryCsv } from "@/src/features/import/readDiaryCsv";
import { importEntries } from "@/src/services/importDiary";
import { saveWeight } from "@/src/services/weights";
import { saveRecords, selectRecords } from "@/src/storage/records";
import {
  cronometerServings,
  cronometerSummary,
  csv,
  loseItWeights,
  myFitnessPalMeals,
} from "@/tests/support/dataFiles";
import { openTestDiary, stored } from "@/tests/support/diary";

const longLog = csv("Date,Name,Meal,Calories", ...Array(2000).fill("2027-01-04,Pea,Lunch,1"));

let database;
beforeEach(async () => {
  database = await openTestDiary();
});

const bringIn = (text, onProgress) =>
  database.write((tx) => importEntries(tx, readDiaryCsv(text, { weightUnit: "lb" }), onProgress));

it("marks what it imports for sync", async () => {
  await bringIn(myFitnessPalMeals);
  expect(
    await database.read((sql) => selectRecords(sql, "foodEntry", "WHERE pending = 1")),
  ).toHaveLength(2);
});

it("adds nothing the second time", async () => {
  await bringIn(myFitnessPalMeals);
  expect(await bringIn(myFitnessPalMeals)).toBe(0);
});

it("does not undo an edit or a deletion made since the last import", async () => {
  await bringIn(myFitnessPalMeals);
  const [breakfast, dinner] = await stored(database, "foodEntry");
  await database.write((tx) =>
    saveRecords(tx, "foodEntry", [
      { ...breakfast, kcal: 400 },
      { ...dinner, deleted: true },
    ]),
  );
  await bringIn(myFitnessPalMeals);
  expect(await stored(database, "foodEntry")).toMatchObject([{ kcal: 400 }]);
});

it("never replaces a weight", async () => {
  await database.write((tx) => saveWeight(tx, { date: "2026-12-24", kg: 70 }));
  await bringIn(loseItWeights);
  expect(await stored(database, "weightEntry")).toMatchObject([{ kg: 70 }]);
});

it.each([
  ["servings", cronometerServings, cronometerSummary],
  ["summary", cronometerSummary, cronometerServings],
])("counts a day once when Cronometer's %s came first", async (_, first, second) => {
  await bringIn(first);
  await bringIn(second);
  const entries = await stored(database, "foodEntry");
  expect(entries.filter(({ date }) => date === "2027-01-05")).toMatchObject([{ kcal: 101 }]);
});

it("tells how far it has come", async () => {
  const onProgress = jest.fn();
  await bringIn(longLog, onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it("keeps nothing if it fails halfway", async () => {
  const fail = () => {
    throw new Error("halfway");
  };
  await expect(bringIn(longLog, fail)).rejects.toThrow("halfway");
  expect(await stored(database, "foodEntry")).toEqual([]);
});
