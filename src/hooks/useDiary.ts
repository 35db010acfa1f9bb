import { weekOf } from "@/src/features/days/calendar";
import type { DayProgress } from "@/src/features/goals/dayPlan";
import type { Day, DaySpan } from "@/src/records/fields";
import type { FoodEntry } from "@/src/records/foodEntry";
import { planTopics } from "@/src/services/dayPlans";
import { readWeekProgress } from "@/src/services/weekProgress";
import { readFoodEntries, readKcalByDay, readLastMeals } from "@/src/storage/foodEntries";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export function useFoodEntries(day: Day): FoodEntry[] | undefined {
  return useStored(["foodEntries", day], ["foodEntry"], (sql) => readFoodEntries(sql, day));
}

export function useLastMeals(before: Day): FoodEntry[] | undefined {
  return useStored(["lastMeals", before], ["foodEntry"], (sql) => readLastMeals(sql, before));
}

export function useKcalByDay(span: DaySpan): Record<Day, number> | undefined {
  return useStored(["kcalByDay", span], ["foodEntry"], (sql) => readKcalByDay(sql, span));
}

/** The week that a day is in. */
export function useWeekProgress(day: Day): DayProgress[] | undefined {
  const week = weekOf(day, useRuntime().device.region.firstWeekday);
  return useStored(["weekProgress", week], ["foodEntry", ...planTopics], (sql) =>
    readWeekProgress(sql, week),
  );
}
