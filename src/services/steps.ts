import { burnedKcal } from "@/src/features/activity/burnedKcal";
import { dayOf, daysIn, shiftDay, startOf } from "@/src/features/days/calendar";
import { clamp } from "@/src/features/numbers/arithmetic";
import type { StepHistory } from "@/src/ports/steps";
import { activityKey } from "@/src/records/activityDay";
import type { DaySpan } from "@/src/records/fields";
import { limits } from "@/src/records/limits";
import { countingSince, liveTally, type DaySteps } from "@/src/records/stepSettings";
import type { Reader, Transaction } from "@/src/storage/database";
import { readSetting, saveSetting } from "@/src/storage/phoneSettings";
import { saveRecords } from "@/src/storage/records";
import { readDayPlan } from "./dayPlans";

/** iOS keeps no more than this. */
const HISTORY_DAYS = 7;

export async function wantsSteps(sql: Reader): Promise<boolean> {
  return (await readSetting(sql, countingSince)) !== null;
}

export async function setWantsSteps(tx: Transaction, wanted: boolean): Promise<void> {
  const since = (await readSetting(tx, countingSince)) ?? dayOf(tx.now);
  await saveSetting(tx, countingSince, wanted ? since : null);
}

/** The whole days of a span that ends today, as far back as the phone remembers. */
export function countDays(history: StepHistory, { from, to }: DaySpan): Promise<DaySteps[]> {
  const days = daysIn({ from: shiftDay(to, 1 - HISTORY_DAYS), to }).filter((day) => day >= from);
  return Promise.all(
    days.map(async (day) => ({
      day,
      steps: await history.countBetween(startOf(day), startOf(shiftDay(day, 1))),
    })),
  );
}

/** A day's steps never go down, so that a phone left at home does not erase another's count. */
export async function recordSteps(tx: Transaction, counts: DaySteps[]): Promise<void> {
  for (const count of counts) {
    const steps = clamp(count.steps, limits.steps);
    const plan = await readDayPlan(tx, count.day);
    if (steps === 0 || steps < plan.steps) continue;
    await saveRecords(tx, "activityDay", [
      { ...activityKey(count.day), steps, kcalBurned: burnedKcal(steps, plan.weightKg) },
    ]);
  }
}

export async function addLiveSteps(tx: Transaction, { day, steps }: DaySteps): Promise<void> {
  const earlier = await readSetting(tx, liveTally);
  const tally = { day, steps: steps + (earlier?.day === day ? earlier.steps : 0) };
  await saveSetting(tx, liveTally, tally);
  await recordSteps(tx, [tally]);
}

/** Brings the calories of the live count up to date with the weight. */
export async function recordLiveTally(tx: Transaction): Promise<void> {
  const tally = await readSetting(tx, liveTally);
  if (tally) await recordSteps(tx, [tally]);
}
