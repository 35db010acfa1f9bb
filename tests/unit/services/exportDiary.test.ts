import { parse } from "papaparse";
import { readDiaryCsv } from "@/src/features/import/readDiaryCsv";
import { createFormats } from "@/src/features/numbers/formats";
import { exportCsv, exportJson } from "@/src/services/exportDiary";
import { saveWeight } from "@/src/services/weights";
import { saveRecords } from "@/src/storage/records";
import { NOW, TODAY, YESTERDAY } from "@/tests/support/dates";
import {
  aDrink,
  aFood,
  aTotalsEntry,
  eat,
  englishRegion,
  germanRegion,
  openTestDiary,
  usRegion,
} from "@/tests/support/diary";

const logging =
  (...entries) =>
  (tx) =>
    saveRecords(tx, "foodEntry", entries.map(aTotalsEntry));

async function jsonOf(seed) {
  const database = await openTestDiary();
  await database.write(seed);
  return JSON.parse((await exportJson(database, NOW)).text);
}

async function csvOf(seed, region = englishRegion) {
  const database = await openTestDiary();
  await database.write(seed);
  return (await exportCsv(database, NOW, createFormats(region.units, region))).text;
}

const rowsOf = async (seed, region) => parse(await csvOf(seed, region), { header: true }).data;

describe("JSON", () => {
  it("holds every record of a diary that takes several reads", async () => {
    const { records } = await jsonOf(logging(...Array(2000).fill({})));
    expect(new Set(records.foodEntry.map(({ id }) => id)).size).toBe(2000);
  });

  it("leaves out foods that are only cached search hits", async () => {
    const hit = aFood({ source: "database", cachedAt: NOW.toISOString() });
    const { records } = await jsonOf((tx) =>
      saveRecords(tx, "food", [hit, aFood({ name: "Mine" })]),
    );
    expect(records.food).toMatchObject([{ name: "Mine" }]);
  });
});

describe("CSV", () => {
  it("lists each day's meals in order, then its water and weight", async () => {
    const rows = await rowsOf(async (tx) => {
      await saveWeight(tx, { date: YESTERDAY, kg: 72.4 });
      await saveRecords(tx, "waterEntry", [aDrink(), aDrink()]);
      await logging({ meal: "dinner" })(tx);
      await eat(tx, aFood({ brand: "Deli" }), { amount: 150 });
    });
    expect(rows).toMatchObject([
      { Date: YESTERDAY, "Weight (kg)": "72.4" },
      {
        Meal: "Lunch",
        Food: "Pasta salad",
        Brand: "Deli",
        Amount: "150",
        Unit: "g",
        "Calories (kcal)": "300",
      },
      { Meal: "Dinner", "Calories (kcal)": "600", "Protein (g)": "" },
      { Date: TODAY, "Water (ml)": "500" },
    ]);
  });

  it("leaves out deleted entries", async () => {
    expect(await rowsOf(logging({ deleted: true }, { name: "Kept" }))).toMatchObject([
      { Food: "Kept" },
    ]);
  });

  it.each(["=1+1", "+1", "-1", "@A1", " =1+1", "=1\n+1"])(
    "keeps a food named %j as text",
    async (name) => {
      expect(await rowsOf(logging({ name }))).toMatchObject([{ Food: `'${name}` }]);
    },
  );

  it("quotes a name that another delimiter would split into a formula", async () => {
    expect(await csvOf(logging({ name: "Tea;=1+1" }))).toContain('"Tea;=1+1"');
  });

  it("uses semicolons and decimal commas on a German phone", async () => {
    expect(await csvOf(logging({ proteinG: 12.5 }), germanRegion)).toContain('"600";"12,5"');
  });

  it("gives pounds to someone who uses them", async () => {
    const rows = await rowsOf((tx) => saveWeight(tx, { date: TODAY, kg: 84.82 }), usRegion);
    expect(rows).toMatchObject([{ "Weight (lb)": "187" }]);
  });

  it("is not imported again, which would double the diary", async () => {
    expect(readDiaryCsv(await csvOf(logging({}))).problem).toMatch(/Brimful's own CSV/);
  });
});
