import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import { rankRecent } from "@/src/features/foods/rankRecent";
import type { MealSlot } from "@/src/records/foodEntry";
import type { Reader } from "@/src/storage/database";
import { readLatestUses } from "@/src/storage/foodEntries";
import { readRecordsById } from "@/src/storage/records";

/** A month or two of entries. A fixed count keeps Recent as quick in an old diary as in a new one. */
const USES_CONSIDERED = 500;
const FOODS_LISTED = 60;

/** Foods as they are now, not as they were logged, each at its last quantity. */
export async function readRecentFoods(sql: Reader, slot: MealSlot): Promise<FoodOffer[]> {
  const uses = rankRecent(await readLatestUses(sql, USES_CONSIDERED), slot).slice(0, FOODS_LISTED);
  const foods = await readRecordsById(
    sql,
    "food",
    uses.map((use) => use.foodId),
  );
  const entries = await readRecordsById(
    sql,
    "foodEntry",
    uses.map((use) => use.id),
  );
  return uses.flatMap((use) => {
    const food = foods.get(use.foodId);
    const entry = entries.get(use.id);
    return food && !food.deleted && entry?.foodSnapshot ? [offerOf(food, entry)] : [];
  });
}
