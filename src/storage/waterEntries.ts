import type { Day, DaySpan } from "@/src/records/fields";
import type { WaterEntry } from "@/src/records/waterEntry";
import type { Reader, Topic } from "./database";
import { selectRecords } from "./records";

/** Newest first. */
export function readWaterEntries(sql: Reader, day: Day): Promise<WaterEntry[]> {
  return selectRecords(
    sql,
    "waterEntry",
    "WHERE deleted = 0 AND date = ? ORDER BY body ->> '$.time' DESC",
    [day],
  );
}

/** What `readWaterByDay` depends on. */
export const waterTopics: Topic[] = ["waterEntry"];

/** Millilitres drunk. Every water total comes from here. Days without a drink are left out. */
export async function readWaterByDay(
  sql: Reader,
  { from, to }: DaySpan,
): Promise<Record<Day, number>> {
  const rows = await sql.all<{ date: Day; ml: number }>(
    `SELECT date, SUM(ml) AS ml FROM water_entries
     WHERE deleted = 0 AND date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
  return Object.fromEntries(rows.map((row) => [row.date, row.ml]));
}
