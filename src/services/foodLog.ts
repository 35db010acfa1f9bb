import type { CopyTarget } from "@/src/features/diary/copyForm";
import { measureOut } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { IdsPort } from "@/src/ports/ids";
import type { Draft } from "@/src/records/fields";
import type { FoodEntry, MealSlot, PortionEntry, TotalsEntry } from "@/src/records/foodEntry";
import type { Transaction } from "@/src/storage/database";
import { readChosenIds } from "@/src/storage/foodChoices";
import { readFoodEntries } from "@/src/storage/foodEntries";
import { saveRecords } from "@/src/storage/records";
import { chooseForFood, keepFoods } from "./foodChoices";

type Unplaced<Entry> = Omit<Draft<Entry>, "id" | "createdAt">;
export type NewEntry = Unplaced<PortionEntry> | Unplaced<TotalsEntry>;

/** Adds entries with new ids. They are created a millisecond apart, which keeps their order. */
export async function addEntries(
  tx: Transaction,
  ids: IdsPort,
  entries: NewEntry[],
): Promise<Draft<FoodEntry>[]> {
  const drafts = entries.map((entry, index) => ({
    ...entry,
    id: ids.next(),
    createdAt: new Date(tx.now.getTime() + index).toISOString(),
  }));
  await saveRecords(tx, "foodEntry", drafts);
  return drafts;
}

export async function logFoods(
  tx: Transaction,
  ids: IdsPort,
  offers: FoodOffer[],
  { date, meal }: MealSlot,
): Promise<Draft<FoodEntry>[]> {
  await keepFoods(
    tx,
    offers.map(({ food }) => food),
  );
  for (const { food, countsAsWater } of offers) {
    if (countsAsWater !== undefined) await chooseForFood(tx, food, "countsAsWater", countsAsWater);
  }
  const drinkIds = await readChosenIds(tx, "countsAsWater");
  const entries = offers.map(({ food, quantity }) => ({
    date,
    meal,
    ...measureOut(food.id, food, quantity),
    countsAsWater: (food.baseUnit === "ml" && drinkIds.includes(food.id)) || undefined,
  }));
  return addEntries(tx, ids, entries);
}

/** The copies hold what was logged, even if the foods have changed since. */
export function copyEntries(
  tx: Transaction,
  ids: IdsPort,
  entries: FoodEntry[],
  { date, meal }: CopyTarget,
): Promise<Draft<FoodEntry>[]> {
  return addEntries(
    tx,
    ids,
    entries.map((entry) => ({ ...entry, date, meal: meal ?? entry.meal })),
  );
}

/** Adds nothing once the meal has entries, so a double tap repeats it once. */
export async function fillEmptyMeal(
  tx: Transaction,
  ids: IdsPort,
  entries: FoodEntry[],
  slot: MealSlot,
): Promise<Draft<FoodEntry>[]> {
  const logged = await readFoodEntries(tx, slot.date);
  return logged.some(({ meal }) => meal === slot.meal) ? [] : copyEntries(tx, ids, entries, slot);
}
