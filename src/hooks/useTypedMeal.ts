import type { FoodSearch } from "@/src/features/foods/foodSearch";

export type TypedMeal = object;

/** Undefined unless the text is a meal rather than the name of one food. */
export function useTypedMeal(
  text: string,
  searchPersonal: FoodSearch | undefined,
): TypedMeal | undefined {
  return undefined;
}
