import { shiftDay } from "@/src/features/days/calendar";
import { LONGEST_RANGE, type ProgressDay } from "@/src/features/progress/progressDays";
import { TREND_REACH_DAYS, weightTrend } from "@/src/features/weight/weightTrend";
import type { Day } from "@/src/records/fields";
import type { Reader, Topic } from "@/src/storage/database";
import { readDated } from "@/src/storage/datedRecords";
import { readIntakeByDay } from "@/src/storage/progress";
import { readWaterByDay, waterTopics } from "@/src/storage/waterEntries";
import { planTopics, readDayPlans } from "./dayPlans";

/** What `readProgress` depends on. */
export const progressTopics: Topic[] = ["foodEntry", "weightEntry", ...waterTopics, ...planTopics];

/** Every day of the longest range, oldest first. The shorter ranges are its last days. */
export async function readProgress(sql: Reader, today: Day): Promise<ProgressDay[]> {
  const span = { from: shiftDay(today, 1 - LONGEST_RANGE), to: today };
  const plans = await readDayPlans(sql, span);
  const intake = await readIntakeByDay(sql, span);
  const water = await readWaterByDay(sql, span);
  const weighIns = await readDated(sql, "weightEntry", {
    from: shiftDay(span.from, -TREND_REACH_DAYS),
    to: today,
  });
  const weights = Object.fromEntries(weighIns.map(({ date, kg }) => [date, kg]));
  const trend = weightTrend(weighIns);

  return plans.map(({ day, budgetKcal, waterGoalMl }) => ({
    day,
    budgetKcal,
    waterGoalMl,
    lacking: [],
    ...intake[day],
    waterMl: water[day],
    weightKg: weights[day],
    trendKg: trend[day],
  }));
}
