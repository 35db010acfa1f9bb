import type { Quantity } from "@/src/features/diary/quantities";
import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import { rankRecent } from "@/src/features/foods/rankRecent";
import type { MealSlot } from "@/src/records/foodEntry";
import type { Reader } from "@/src/storage/database";
import { readChosenIds } from "@/src/storage/foodChoices";
import { readLatestUses } from "@/src/storage/foodEntries";
import { readRecordsById } from "@/src/storage/records";

/** A month or two of entries. A fixed count keeps Recent as quick in an old diary as in a new one. */
const USES_CONSIDERED = 500;
const FOODS_LISTED = 60;

export type Habit = Quantity & { foodId: string };

/** What is most likely to be eaten at this meal, each at its last quantity. */
export async function readHabits(sql: Reader, slot: MealSlot): Promise<Habit[]> {
  const uses = rankRecent(await readLatestUses(sql, USES_CONSIDERED), slot).slice(0, FOODS_LISTED);
  const entries = await readRecordsById(
    sql,
    "foodEntry",
    uses.map((use) => use.id),
  );
  return uses.flatMap(({ id, foodId }) => {
    const entry = entries.get(id);
    return entry?.foodSnapshot ? [{ foodId, amount: entry.amount, unit: entry.unit }] : [];
  });
}

/** Starred foods, then the habits. Foods are as they are now, not as they were logged. */
export async function readRecentFoods(sql: Reader, habits: Habit[]): Promise<FoodOffer[]> {
  const starred = await readChosenIds(sql, "starred");
  const habitual = habits.map((habit) => habit.foodId);
  const ids = [
    ...new Set([...habitual.filter((id) => starred.includes(id)), ...starred, ...habitual]),
  ];
  const foods = await readRecordsById(sql, "food", ids);
  return ids.flatMap((id) => {
    const food = foods.get(id);
    return food && !food.deleted
      ? [
          offerOf(
            food,
            habits.find((habit) => habit.foodId === id),
          ),
        ]
      : [];
  });
}
