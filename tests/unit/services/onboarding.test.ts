import { defaultGoals } from "@/src/features/goals/suggestTargets";
import { setUpDiary } from "@/src/services/onboarding";
import { openDatabase } from "@/src/storage/openDatabase";
import { NOW } from "@/tests/support/dates";
import { stored } from "@/tests/support/diary";
import { memorySqlite } from "@/tests/support/nodeSqlite";

async function goalsAfter(...rounds) {
  const database = await openDatabase({ sqlite: memorySqlite(), clock: { now: () => NOW } });
  for (const answers of rounds) await database.write((tx) => setUpDiary(tx, "metric", answers));
  return stored(database, "goals");
}

const entered = { targets: { ...defaultGoals, kcalTarget: 1800 } };

it("stamps skipped goals at the epoch", async () => {
  expect(await goalsAfter({})).toMatchObject([{ updatedAt: "1970-01-01T00:00:00.000Z" }]);
});

it("stamps entered goals one millisecond later", async () => {
  expect(await goalsAfter(entered)).toMatchObject([{ updatedAt: "1970-01-01T00:00:00.001Z" }]);
});

it("never replaces goals that the diary already has", async () => {
  expect(await goalsAfter(entered, {})).toMatchObject([{ kcalTarget: 1800 }]);
});
