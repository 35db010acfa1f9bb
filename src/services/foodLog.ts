import { measureOut } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { IdsPort } from "@/src/ports/ids";
import type { Draft } from "@/src/records/fields";
import type { FoodDraft } from "@/src/records/food";
import type { FoodEntry, MealSlot, PortionEntry, TotalsEntry } from "@/src/records/foodEntry";
import type { Transaction } from "@/src/storage/database";
import { saveRecords } from "@/src/storage/records";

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

/** Makes database foods part of the diary: they now sync, and are never pruned. */
export function keepFoods(tx: Transaction, foods: FoodDraft[]): Promise<void> {
  const kept = foods
    .filter((food) => food.source === "database")
    .map((food) => ({ ...food, cachedAt: undefined }));
  return saveRecords(tx, "food", kept);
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
  const entries = offers.map(({ food, quantity }) => ({
    date,
    meal,
    ...measureOut(food.id, food, quantity),
  }));
  return addEntries(tx, ids, entries);
}
