import { daysIn, oneDay } from "@/src/features/days/calendar";
import { planDay, type DayPlan, type GoalHistory } from "@/src/features/goals/dayPlan";
import type { Day, DaySpan } from "@/src/records/fields";
import type { Reader, Topic } from "@/src/storage/database";
import { readDated, readInForce } from "@/src/storage/datedRecords";

/** What a day's plan depends on. */
export const planTopics: Topic[] = ["goals", "weightEntry", "activityDay"];

async function readHistory(sql: Reader, span: DaySpan): Promise<GoalHistory> {
  return {
    goals: await readInForce(sql, "goals", span),
    weights: await readInForce(sql, "weightEntry", span),
    activity: await readDated(sql, "activityDay", span),
  };
}

export async function readDayPlan(sql: Reader, day: Day): Promise<DayPlan> {
  return planDay(day, await readHistory(sql, oneDay(day)));
}

export async function readDayPlans(sql: Reader, span: DaySpan): Promise<DayPlan[]> {
  const history = await readHistory(sql, span);
  return daysIn(span).map((day) => planDay(day, history));
}
