import type { Day, DaySpan } from "@/src/records/fields";
import type { Reader, Topic } from "./database";

/** What `readWaterByDay` depends on. */
export const waterTopics: Topic[] = ["waterEntry", "foodEntry"];

/** Millilitres drunk. Every water total comes from here. Days without a drink are left out. */
export async function readWaterByDay(
  sql: Reader,
  { from, to }: DaySpan,
): Promise<Record<Day, number>> {
  const rows = await sql.all<{ date: Day; ml: number }>(
    `SELECT date, SUM(ml) AS ml FROM (
       SELECT date, ml FROM water_entries WHERE deleted = 0
       UNION ALL
       SELECT date, water_ml FROM food_entries WHERE deleted = 0 AND water_ml IS NOT NULL
     ) WHERE date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
  return Object.fromEntries(rows.map((row) => [row.date, row.ml]));
}
