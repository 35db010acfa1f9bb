import { t } from "@/src/i18n";
import type { Draft } from "@/src/records/fields";
import { foodSnapshotSchema, type FoodSnapshot, type Helping } from "@/src/records/food";
import type { FoodEntry } from "@/src/records/foodEntry";
import type { Nutrients } from "@/src/records/nutrients";
import { nutrientsIn } from "./nutrients";
import { gramsOf, type Quantity } from "./quantities";

export function nutrientsOf(food: FoodSnapshot, quantity: Quantity): Nutrients {
  return nutrientsIn(food.per100, gramsOf(food, quantity));
}

/** The part of an entry that follows from a food and a quantity. */
export function measureOut(
  foodId: string,
  food: FoodSnapshot,
  quantity: Quantity,
): Helping & Nutrients {
  return {
    foodId,
    foodSnapshot: foodSnapshotSchema.parse(food),
    amount: quantity.amount,
    unit: quantity.unit,
    grams: gramsOf(food, quantity),
    ...nutrientsOf(food, quantity),
  };
}

export function entryName(entry: Draft<FoodEntry>): string {
  return entry.foodSnapshot ? entry.foodSnapshot.name : (entry.name ?? t("diary.unnamedEntry"));
}

/** Names hold commas of their own, so a dot parts them. */
export function listNames(entries: Draft<FoodEntry>[]): string {
  return entries.map(entryName).join(" · ");
}
