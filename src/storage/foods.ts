import { foodSchema, type Food, type FoodDraft } from "@/src/records/food";
import { UNEDITED_STAMP } from "@/src/records/stamps";
import type { Reader, Transaction } from "./database";
import { selectRecords } from "./records";

export function readOwnFoods(sql: Reader): Promise<Food[]> {
  return selectRecords(
    sql,
    "food",
    "WHERE deleted = 0 AND source = 'custom' ORDER BY lower(body ->> '$.name')",
  );
}

/** The foods with any of these barcode keys: the person's own first, and then the newest. */
export function readFoodsByCode(sql: Reader, keys: string[]): Promise<Food[]> {
  return selectRecords(
    sql,
    "food",
    `WHERE deleted = 0 AND external_code IN (SELECT value FROM json_each(?))
     ORDER BY source = 'custom' DESC, updated_at DESC`,
    [JSON.stringify(keys)],
  );
}

/** Stores hits, but never over a kept food. It is no edit, so neither screens nor sync are told. */
export async function cacheFoods(tx: Transaction, foods: FoodDraft[]): Promise<void> {
  const unedited = { cachedAt: tx.now.toISOString(), updatedAt: UNEDITED_STAMP, deleted: false };
  // SQLite needs the first WHERE to tell an upsert's ON from a join's.
  await tx.run(
    `INSERT INTO foods (id, pending, body)
     SELECT value ->> '$.id', 0, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET body = excluded.body WHERE cached_at IS NOT NULL`,
    [JSON.stringify(foods.map((food) => foodSchema.parse({ ...food, ...unedited })))],
  );
}

/** Drops hits that were never used. They never synced, so they need no tombstones. */
export async function pruneCachedFoods(tx: Transaction, cachedBefore: Date): Promise<void> {
  await tx.run("DELETE FROM foods WHERE cached_at < ?", [cachedBefore.toISOString()]);
}
