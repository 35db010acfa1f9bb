import { dayOf, daysIn, shiftDay } from "@/src/features/days/calendar";
import { suggestTargets, type Person } from "@/src/features/goals/suggestTargets";
import { setUpDiary } from "@/src/services/onboarding";
import type { Database } from "@/src/storage/database";
import { readRecordsById, saveRecords } from "@/src/storage/records";
import { sampleMenu } from "./foods";
import { dailyKinds, sampleDay } from "./sampleDay";

const person: Person = {
  sex: "female",
  birthYear: 1992,
  heightCm: 170,
  activityLevel: "light",
  goalType: "maintain",
};

const DAYS_PER_BATCH = 100;

/** Adds an invented diary that ends today. Whatever the diary already holds stays as it is. */
export function writeSampleDiary(database: Database, dayCount: number): Promise<void> {
  return database.write(async (tx) => {
    const today = dayOf(tx.now);
    await setUpDiary(tx, "metric", {
      person,
      targets: suggestTargets({ ...person, weightKg: 72 }, today),
    });
    await saveRecords(tx, "food", Object.values(sampleMenu).flat());

    const dates = daysIn({ from: shiftDay(today, 1 - dayCount), to: today });
    while (dates.length > 0) {
      const days = dates.splice(0, DAYS_PER_BATCH).map((date) => sampleDay(date, today));
      for (const kind of dailyKinds) {
        const drafts = days.map((day) => day[kind]).flat();
        const stored = await readRecordsById(
          tx,
          kind,
          drafts.map(({ id }) => id),
        );
        await saveRecords(
          tx,
          kind,
          drafts.filter(({ id }) => !stored.has(id)),
        );
      }
    }
  });
}
