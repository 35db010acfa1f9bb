import { averageOf } from "@/src/features/progress/progressDays";
import { readProgress } from "@/src/services/progress";
import { TODAY } from "@/tests/support/dates";
import { openTestDiary } from "@/tests/support/diary";
import { eatDaily, weighDaily } from "@/tests/support/progress";

async function lastWeek(seed, today = TODAY) {
  const database = await openTestDiary();
  if (seed) await database.write(seed);
  return (await database.read((sql) => readProgress(sql, today))).slice(-7);
}

it("has seven distinct dates in the week that Berlin's clocks go forward", async () => {
  const days = await lastWeek(undefined, "2027-03-30");
  expect(days.map(({ day }) => day)).toEqual(
    [24, 25, 26, 27, 28, 29, 30].map((n) => `2027-03-${n}`),
  );
});

it("tells an unlogged day from a day of zero", async () => {
  const days = await lastWeek((tx) => eatDaily(tx, [{ kcal: 0 }, null]));
  expect(days.slice(-2).map(({ kcal }) => kcal)).toEqual([0, undefined]);
});

it("treats a day whose entries were all deleted as unlogged", async () => {
  const days = await lastWeek((tx) => eatDaily(tx, [{ deleted: true }]));
  expect(days.at(-1).kcal).toBeUndefined();
});

it("leaves today out of an average", async () => {
  const days = await lastWeek((tx) => eatDaily(tx, [{ kcal: 2000 }, { kcal: 300 }]));
  expect(averageOf(days, "kcal")).toEqual({ value: 2000, dayCount: 1 });
});

it("leaves a macro unknown if no entry of the day knows it", async () => {
  const days = await lastWeek((tx) => eatDaily(tx, [{ proteinG: 20 }]));
  expect(days.at(-1)).toMatchObject({ proteinG: 20, fatG: undefined });
});

describe("a day when only some entries know their fat", () => {
  async function seed(tx) {
    await eatDaily(tx, [{ kcal: 2000, fatG: 70 }, { kcal: 300, fatG: 5 }, null]);
    await eatDaily(tx, [{ kcal: 1500 }, null]);
  }

  it("stays out of the fat average", async () => {
    expect(averageOf(await lastWeek(seed), "fatG")).toEqual({ value: 70, dayCount: 1 });
  });

  it("counts in the calorie average", async () => {
    expect(averageOf(await lastWeek(seed), "kcal")).toEqual({ value: 1900, dayCount: 2 });
  });
});

it("does not carry a weight over to days without a weigh-in", async () => {
  const days = await lastWeek((tx) => weighDaily(tx, [80, null]));
  expect(days.at(-1)).toMatchObject({ weightKg: undefined, trendKg: undefined });
});

it("gives each day the water goal of its own weight", async () => {
  const days = await lastWeek((tx) => weighDaily(tx, [60, 80]));
  expect(days.slice(-2).map(({ waterGoalMl }) => waterGoalMl)).toEqual([2000, 2650]);
});
