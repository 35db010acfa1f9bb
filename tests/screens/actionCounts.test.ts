import { sampleCodes } from "@/dev/sample/products";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { TODAY, YESTERDAY } from "@/tests/support/dates";
import { aFood, eat } from "@/tests/support/diary";
import { scan } from "@/tests/support/scanner";
import { fill, tap } from "@/tests/support/user";

// Each test starts at launch. A tap is one action, and so is filling one field.

const threeFoods = ["Porridge", "Berries", "Latte"].map((name) => aFood({ name }));

async function loggedToday(app) {
  const entries = await app.stored("foodEntry");
  return entries
    .filter(({ date }) => date === TODAY)
    .map((entry) => entry.foodSnapshot?.name ?? entry.kcal);
}

it("logs a glass of water in 1 action", async () => {
  const app = await launchApp();
  await tap("+ Glass");
  expect(await app.stored("waterEntry")).toMatchObject([{ ml: 250 }]);
});

it("logs a recent food in 2 actions", async () => {
  const app = await launchApp({ seed: (tx) => eat(tx, aFood(), { date: YESTERDAY }) });
  await tap("Search");
  await tap("Log Pasta salad");
  expect(await loggedToday(app)).toEqual(["Pasta salad"]);
});

it("logs three searched foods in 7 actions", async () => {
  const app = await launchApp({
    seed: (tx) => saveRecords(tx, "food", threeFoods),
    on: ["offline"],
  });
  await tap("Search");
  await fill("Search foods", "porr");
  await tap("Log Porridge");
  await fill("Search foods", "berr");
  await tap("Log Berries");
  await fill("Search foods", "latte");
  await tap("Log Latte");
  expect(await loggedToday(app)).toEqual(["Porridge", "Berries", "Latte"]);
});

it("logs a barcode in 2 actions", async () => {
  const app = await launchApp();
  await scan(app, sampleCodes.known);
  await tap("Save");
  expect(await loggedToday(app)).toEqual(["Jumbo oat flakes"]);
});

it("logs quick calories in 3 actions", async () => {
  const app = await launchApp();
  await tap("Quick add");
  await fill("Calories", "600");
  await tap("Save");
  expect(await loggedToday(app)).toEqual([600]);
});

it("logs yesterday's three-item breakfast in 1 action", async () => {
  const app = await launchApp({
    async seed(tx) {
      for (const food of threeFoods)
        await eat(tx, food, { amount: 70, date: YESTERDAY, meal: "breakfast" });
    },
  });
  await tap("Same as yesterday · 420 kcal");
  expect(await loggedToday(app)).toEqual(["Porridge", "Berries", "Latte"]);
});
