import type { DayProgress } from "@/src/features/goals/dayPlan";
import type { DaySpan } from "@/src/records/fields";
import type { Reader } from "@/src/storage/database";
import { readKcalByDay } from "@/src/storage/foodEntries";
import { readDayPlans } from "./dayPlans";

export async function readWeekProgress(sql: Reader, week: DaySpan): Promise<DayProgress[]> {
  const eaten = await readKcalByDay(sql, week);
  const plans = await readDayPlans(sql, week);
  return plans.map(({ day, budgetKcal }) => ({ day, budgetKcal, eatenKcal: eaten[day] ?? 0 }));
}
