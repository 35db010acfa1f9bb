import { StackActions, type StackActionType } from "@react-navigation/native";
import type { FoodDestination } from "@/src/features/foods/foodOffer";

/** Goes back to where the chosen food now shows: Today, or the recipe. */
export function returnTo({ asIngredient }: FoodDestination): StackActionType {
  return asIngredient
    ? StackActions.popTo("RecipeEditor", undefined, { merge: true })
    : StackActions.popToTop();
}
