import { useEffect, useEffectEvent } from "react";
import { measureOut } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { t } from "@/src/i18n";
import type { Helping } from "@/src/records/food";
import { changeIngredients, useIngredientStore } from "@/src/stores/ingredientStore";
import { showToast } from "@/src/stores/toastStore";

export function useIngredients(): Helping[] {
  return useIngredientStore();
}

/** Starts a recipe with these ingredients, and reports each change that any screen makes. */
export function useRecipeInProgress(
  start: Helping[],
  onChange: (ingredients: Helping[]) => void,
): void {
  const report = useEffectEvent(onChange);
  useEffect(() => {
    changeIngredients(() => start);
    return useIngredientStore.subscribe((ingredients) => report(ingredients));
  }, [start]);
}

function changeWithUndo(message: string, change: (ingredients: Helping[]) => Helping[]): void {
  const before = useIngredientStore.getState();
  changeIngredients(change);
  showToast({ message, onUndo: () => changeIngredients(() => before) });
}

export function addIngredients(offers: FoodOffer[]): void {
  const name = offers.map(({ food }) => food.name).join(", ");
  const added = offers.map(({ food, quantity }) => measureOut(food.id, food, quantity));
  changeWithUndo(t("recipe.added", { name }), (ingredients) => [...ingredients, ...added]);
}

export function replaceIngredient(index: number, ingredient: Helping): void {
  changeIngredients((ingredients) =>
    ingredients.map((each, at) => (at === index ? ingredient : each)),
  );
}

export function removeIngredient(index: number, name: string): void {
  changeWithUndo(t("toast.deleted", { name }), (ingredients) =>
    ingredients.filter((_, at) => at !== index),
  );
}
