import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import { createFoodSearch } from "@/src/features/foods/foodSearch";
import type { MealSlot } from "@/src/records/foodEntry";
import { readRecentFoods } from "@/src/services/recentFoods";
import { readOwnFoods } from "@/src/storage/foods";
import { useStored } from "./useStored";

export type PersonalFoods = {
  recent: FoodOffer[];
  own: FoodOffer[];
  search: (query: string) => FoodOffer[];
};

/** The foods that this person has made or logged. */
export function usePersonalFoods(slot: MealSlot): PersonalFoods | undefined {
  const recent = useStored(["recentFoods", slot], ["foodEntry", "food"], (sql) =>
    readRecentFoods(sql, slot),
  );
  const ownFoods = useStored(["ownFoods"], ["food"], readOwnFoods);
  if (!recent || !ownFoods) return undefined;

  const recentById = new Map(recent.map((offer) => [offer.food.id, offer]));
  const own = ownFoods.map((food) => recentById.get(food.id) ?? offerOf(food));
  return { recent, own, search: createFoodSearch([...new Set([...recent, ...own])]) };
}
