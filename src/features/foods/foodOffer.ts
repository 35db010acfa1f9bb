import { startingQuantity, type Quantity } from "@/src/features/diary/quantities";
import type { FoodDraft } from "@/src/records/food";
import type { MealSlot } from "@/src/records/foodEntry";

/** Where a chosen food goes: into this meal, or into the recipe that is being written for it. */
export type FoodDestination = MealSlot & { asIngredient?: true };

/** A food in a list, with the quantity that it would be logged at. */
export type FoodOffer = {
  food: FoodDraft;
  quantity: Quantity;
  /** A choice made just now, to remember. Without one, the remembered choice holds. */
  countsAsWater?: boolean;
};

export function offerOf(food: FoodDraft, last?: Quantity): FoodOffer {
  return { food, quantity: startingQuantity(food, last) };
}
