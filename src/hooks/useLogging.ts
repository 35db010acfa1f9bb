import { nameDayMidSentence } from "@/src/features/days/dayNames";
import type { CopyTarget } from "@/src/features/diary/copyForm";
import { listNames } from "@/src/features/diary/entries";
import type { Totals } from "@/src/features/diary/totalsForm";
import type { FoodDestination, FoodOffer } from "@/src/features/foods/foodOffer";
import { t } from "@/src/i18n";
import type { Draft } from "@/src/records/fields";
import type { FoodEntry, Meal, MealSlot } from "@/src/records/foodEntry";
import { addEntries, copyEntries, fillEmptyMeal, logFoods } from "@/src/services/foodLog";
import { useToday } from "./useDays";
import { addIngredients } from "./useIngredients";
import { useRecordActions } from "./useRecordActions";
import { useRuntime } from "./useRuntime";

/** Every way that food gets into the diary. Each ends in a toast with Undo. */
export type Logging = {
  addFoods: (offers: FoodOffer[], destination: FoodDestination) => Promise<void>;
  logTotals: (totals: Totals) => Promise<void>;
  repeatMeal: (entries: FoodEntry[], slot: MealSlot) => Promise<void>;
  copy: (entries: FoodEntry[], target: CopyTarget) => Promise<void>;
};

const idsOf = (entries: Draft<FoodEntry>[]): string[] => entries.map(({ id }) => id);

export function useLogging(): Logging {
  const { database, device } = useRuntime();
  const { announceAdded } = useRecordActions("foodEntry");
  const today = useToday();

  function announce(added: Draft<FoodEntry>[], meal: Meal): void {
    if (added.length === 0) return;
    announceAdded(
      idsOf(added),
      t("diary.added", { count: added.length, name: listNames(added), meal: t(`meals.${meal}`) }),
    );
  }

  return {
    addFoods: async (offers, destination) => {
      if (destination.asIngredient) return addIngredients(offers);
      announce(
        await database.write((tx) => logFoods(tx, device.ids, offers, destination)),
        destination.meal,
      );
    },
    logTotals: async (totals) =>
      announce(await database.write((tx) => addEntries(tx, device.ids, [totals])), totals.meal),
    repeatMeal: async (entries, slot) =>
      announce(
        await database.write((tx) => fillEmptyMeal(tx, device.ids, entries, slot)),
        slot.meal,
      ),
    copy: async (entries, target) => {
      const copies = await database.write((tx) => copyEntries(tx, device.ids, entries, target));
      announceAdded(
        idsOf(copies),
        t("copy.done", { count: copies.length, day: nameDayMidSentence(target.date, today) }),
      );
    },
  };
}
