import { startingQuantity, type Quantity } from "@/src/features/diary/quantities";
import type { FoodDraft } from "@/src/records/food";

/** A food in a list, with the quantity that it would be logged at. */
export type FoodOffer = { food: FoodDraft; quantity: Quantity };

export function offerOf(food: FoodDraft, last?: Quantity): FoodOffer {
  return { food, quantity: startingQuantity(food, last) };
}
