import { weekOf } from "@/src/features/days/calendar";
import { entryName } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { DayProgress } from "@/src/features/goals/dayPlan";
import { t } from "@/src/i18n";
import type { Day, DaySpan } from "@/src/records/fields";
import type { FoodEntry, MealSlot } from "@/src/records/foodEntry";
import { planTopics } from "@/src/services/dayPlans";
import { logFoods } from "@/src/services/foodLog";
import { readWeekProgress } from "@/src/services/weekProgress";
import { readFoodEntries, readKcalByDay } from "@/src/storage/foodEntries";
import { useRecordActions } from "./useRecordActions";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export function useFoodEntries(day: Day): FoodEntry[] | undefined {
  return useStored(["foodEntries", day], ["foodEntry"], (sql) => readFoodEntries(sql, day));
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

export function useLogFoods(): (offers: FoodOffer[], slot: MealSlot) => Promise<void> {
  const { database, device } = useRuntime();
  const { announceAdded } = useRecordActions("foodEntry");
  return async (offers, slot) => {
    const entries = await database.write((tx) => logFoods(tx, device.ids, offers, slot));
    const name = entries.map(entryName).join(", ");
    announceAdded(
      entries.map(({ id }) => id),
      t("diary.added", { name, meal: t(`meals.${slot.meal}`) }),
    );
  };
}
