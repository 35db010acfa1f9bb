import type { FoodDraft } from "@/src/records/food";
import type { ChoiceName } from "@/src/records/foodChoice";
import type { Transaction } from "@/src/storage/database";
import { readRecord, saveRecords } from "@/src/storage/records";

/** Makes database foods part of the diary: they now sync, and are never pruned. */
export function keepFoods(tx: Transaction, foods: FoodDraft[]): Promise<void> {
  const kept = foods
    .filter((food) => food.source === "database")
    .map((food) => ({ ...food, cachedAt: undefined }));
  return saveRecords(tx, "food", kept);
}

export async function chooseForFood(
  tx: Transaction,
  food: FoodDraft,
  name: ChoiceName,
  on: boolean,
): Promise<void> {
  const choice = (await readRecord(tx, "foodChoice", food.id)) ?? {
    id: food.id,
    starred: false,
    countsAsWater: false,
  };
  if (choice[name] === on) return;
  await keepFoods(tx, [food]);
  await saveRecords(tx, "foodChoice", [{ ...choice, [name]: on }]);
}
