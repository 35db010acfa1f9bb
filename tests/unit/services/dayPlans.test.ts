import { activityKey } from "@/src/records/activityDay";
import { readDayPlans } from "@/src/services/dayPlans";
import { changeGoals } from "@/src/services/goals";
import { changeProfile } from "@/src/services/profile";
import { saveWeight } from "@/src/services/weights";
import { saveRecords } from "@/src/storage/records";
import { TODAY, YESTERDAY } from "@/tests/support/dates";
import { openTestDiary } from "@/tests/support/diary";

async function plansAfter(...writes) {
  const database = await openTestDiary();
  await database.write((tx) => saveWeight(tx, { date: "2026-11-01", kg: 60 }));
  for (const write of writes) await database.write(write);
  return database.read((sql) => readDayPlans(sql, { from: YESTERDAY, to: TODAY }));
}

const walk = (tx) =>
  saveRecords(tx, "activityDay", [{ ...activityKey(TODAY), steps: 10_400, kcalBurned: 357 }]);

it.each([
  ["weight", (tx) => saveWeight(tx, { date: TODAY, kg: 80 }), 2650],
  ["activity level", (tx) => changeProfile(tx, { activityLevel: "active" }), 2500],
  ["step count", walk, 2250],
])("leaves yesterday's water goal when today has a new %s", async (_, write, waterGoalMl) => {
  expect(await plansAfter(write)).toMatchObject([{ waterGoalMl: 2000 }, { waterGoalMl }]);
});

it.each([
  [true, 2357],
  [false, 2000],
])("with addBurnedKcal %s, gives a budget of %i", async (addBurnedKcal, budgetKcal) => {
  const [, today] = await plansAfter(walk, (tx) => changeGoals(tx, { addBurnedKcal }));
  expect(today.budgetKcal).toBe(budgetKcal);
});
