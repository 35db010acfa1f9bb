import type { Day, DaySpan } from "@/src/records/fields";
import { meals, type FoodEntry, type FoodUse } from "@/src/records/foodEntry";
import type { Reader } from "./database";
import { selectRecords } from "./records";

export function readFoodEntries(sql: Reader, day: Day): Promise<FoodEntry[]> {
  return selectRecords(sql, "foodEntry", "WHERE deleted = 0 AND date = ? ORDER BY created_at", [
    day,
  ]);
}

/** The entries of each meal, from the last day before this one that had that meal. */
export function readLastMeals(sql: Reader, before: Day): Promise<FoodEntry[]> {
  return selectRecords(
    sql,
    "foodEntry",
    `WHERE deleted = 0 AND (meal, date) IN (
       SELECT value, (SELECT MAX(date) FROM food_entries WHERE deleted = 0 AND meal = value AND date < ?)
       FROM json_each(?)
     ) ORDER BY created_at`,
    [before, JSON.stringify(meals)],
  );
}

/** Days without an entry are left out. */
export async function readKcalByDay(
  sql: Reader,
  { from, to }: DaySpan,
): Promise<Record<Day, number>> {
  const rows = await sql.all<{ date: Day; kcal: number }>(
    `SELECT date, SUM(kcal) AS kcal FROM food_entries
     WHERE deleted = 0 AND date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
  return Object.fromEntries(rows.map((row) => [row.date, row.kcal]));
}

/** The last times that any food was logged, newest first. */
export function readLatestUses(sql: Reader, count: number): Promise<FoodUse[]> {
  return sql.all<FoodUse>(
    `SELECT id, food_id AS foodId, date, meal FROM food_entries
     WHERE deleted = 0 AND food_id IS NOT NULL ORDER BY date DESC, created_at DESC LIMIT ?`,
    [count],
  );
}
