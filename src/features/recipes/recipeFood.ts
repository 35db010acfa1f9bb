import { entryName } from "@/src/features/diary/entries";
import { countLacking, nutrientsIn, totalNutrients } from "@/src/features/diary/nutrients";
import { SERVING } from "@/src/features/diary/quantities";
import { perMacro } from "@/src/features/goals/macros";
import { roundTo } from "@/src/features/numbers/arithmetic";
import { helpingSchema, type FoodSnapshot, type Helping, type Recipe } from "@/src/records/food";
import type { FoodEntry } from "@/src/records/foodEntry";
import { detailKeys, per100Schema, type Nutrients, type Per100 } from "@/src/records/nutrients";

export function ingredientNutrients({ foodSnapshot, grams }: Helping): Nutrients {
  return nutrientsIn(foodSnapshot.per100, grams);
}

/** A food cannot say that a figure is partial, so what any ingredient lacks is unknown. */
export function recipeNutrients(ingredients: Helping[]): Nutrients {
  const rows = ingredients.map(ingredientNutrients);
  const total = totalNutrients(rows);
  for (const key of detailKeys) if (countLacking(rows, key) > 0) delete total[key];
  return total;
}

/** Cooking changes a dish's weight, so one that was not weighed can only be logged in servings. */
export function recipeFood(
  name: string,
  { ingredients, servings, cookedGrams }: Recipe,
): FoodSnapshot {
  const total = recipeNutrients(ingredients);
  if (cookedGrams === undefined) return unweighedFood(name, total, servings ?? 1);
  return {
    name,
    per100: spreadOver(total, cookedGrams),
    baseUnit: "g",
    servingSize: servings && cookedGrams / servings,
    portions: [],
  };
}

/** An entry that has only totals becomes one serving of itself. */
export function ingredientOf(entry: FoodEntry): Helping {
  if (entry.foodSnapshot) return helpingSchema.parse(entry);
  const foodSnapshot = unweighedFood(entryName(entry), entry, 1);
  return {
    foodId: entry.id,
    foodSnapshot,
    amount: 1,
    unit: SERVING,
    grams: foodSnapshot.servingSize,
  };
}

/** A serving is booked as 100 g, or as many hundreds as keep its values within a food's limits. */
function unweighedFood(
  name: string,
  total: Nutrients,
  servings: number,
): FoodSnapshot & { servingSize: number } {
  let servingSize = 100;
  while (!per100Schema.safeParse(spreadOver(total, servingSize * servings)).success)
    servingSize += 100;
  return {
    name,
    per100: spreadOver(total, servingSize * servings),
    baseUnit: "g",
    servingSize,
    portions: [],
    servingsOnly: true,
  };
}

function spreadOver(total: Nutrients, grams: number): Per100 {
  const share = (amount: number): number => roundTo((amount * 100) / grams, 6);
  const per100: Per100 = { kcal: share(total.kcal), ...perMacro((key) => share(total[key] ?? 0)) };
  for (const key of detailKeys) {
    const amount = total[key];
    if (amount !== undefined) per100[key] = share(amount);
  }
  return per100;
}
