import { useId } from "react";
import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import { createFoodSearch } from "@/src/features/foods/foodSearch";
import type { MealSlot } from "@/src/records/foodEntry";
import { readHabits, readRecentFoods } from "@/src/services/recentFoods";
import { readOwnFoods } from "@/src/storage/foods";
import { useStored } from "./useStored";

export type PersonalFoods = {
  recent: FoodOffer[];
  own: FoodOffer[];
  search: (query: string) => FoodOffer[];
};

/** The foods that this person has made or logged. */
export function usePersonalFoods(slot: MealSlot): PersonalFoods | undefined {
  // Ranked once a visit, so that rows do not move under the finger as foods are logged.
  const habits = useStored(["habits", slot, useId()], [], (sql) => readHabits(sql, slot));
  const recent = useStored(["recentFoods", habits], ["food", "foodChoice"], async (sql) =>
    habits ? readRecentFoods(sql, habits) : null,
  );
  const ownFoods = useStored(["ownFoods"], ["food"], readOwnFoods);
  if (!recent || !ownFoods) return undefined;

  const recentById = new Map(recent.map((offer) => [offer.food.id, offer]));
  const own = ownFoods.map((food) => recentById.get(food.id) ?? offerOf(food));
  return { recent, own, search: createFoodSearch([...new Set([...recent, ...own])]) };
}
