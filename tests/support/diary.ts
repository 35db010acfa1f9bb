import { randomUUID } from "node:crypto";
import { logFoods } from "@/src/services/foodLog";
import { setUpDiary } from "@/src/services/onboarding";
import { openDatabase } from "@/src/storage/openDatabase";
import { saveRecords, selectRecords } from "@/src/storage/records";
import { NOW, TODAY } from "./dates";
import { memorySqlite } from "./nodeSqlite";

export const ids = { next: () => randomUUID() };

export const englishRegion = {
  language: "en",
  separators: { decimal: ".", group: "," },
  units: "metric",
  uses24HourClock: true,
  firstWeekday: 1,
};
export const germanRegion = {
  ...englishRegion,
  language: "de",
  separators: { decimal: ",", group: "." },
};
export const usRegion = {
  ...englishRegion,
  units: "imperial",
  uses24HourClock: false,
  firstWeekday: 0,
};

/** A diary whose onboarding was skipped, for tests without screens. */
export async function openTestDiary({ sqlite = memorySqlite(), clock = { now: () => NOW } } = {}) {
  const database = await openDatabase({ sqlite, clock });
  await database.write((tx) => setUpDiary(tx, "metric"));
  return database;
}

export function aFood({ kcal = 200, per100 = {}, ...fields } = {}) {
  return {
    id: randomUUID(),
    source: "custom",
    name: "Pasta salad",
    baseUnit: "g",
    portions: [],
    per100: { kcal, proteinG: 10, carbG: 20, fatG: 5, ...per100 },
    ...fields,
  };
}

export function aTotalsEntry(fields = {}) {
  return {
    id: randomUUID(),
    date: TODAY,
    meal: "lunch",
    createdAt: NOW.toISOString(),
    kcal: 600,
    ...fields,
  };
}

export function aDrink(fields = {}) {
  return {
    id: randomUUID(),
    date: TODAY,
    time: NOW.toISOString(),
    ml: 250,
    kind: "glass",
    ...fields,
  };
}

/** Saves a food and logs it. */
export async function eat(
  tx,
  food,
  { amount = 100, unit = food.baseUnit, date = TODAY, meal = "lunch" } = {},
) {
  await saveRecords(tx, "food", [food]);
  const [entry] = await logFoods(tx, ids, [{ food, quantity: { amount, unit } }], { date, meal });
  return entry;
}

/** The records of a kind that are not deleted, in the order that they were first written. */
export function stored(database, kind) {
  return database.read((sql) => selectRecords(sql, kind, "WHERE deleted = 0 ORDER BY rowid"));
}
