import { create } from "zustand";
import type { Helping } from "@/src/records/food";

/** The ingredients of the recipe being written. Add Food and Portion add to them from above it. */
export const useIngredientStore = create<Helping[]>(() => []);

export function changeIngredients(change: (ingredients: Helping[]) => Helping[]): void {
  useIngredientStore.setState(change, true);
}
