import type { Day, DaySpan } from "@/src/records/fields";
import { macroKeys, type MacroKey, type Nutrients } from "@/src/records/nutrients";
import type { WeightEntry } from "@/src/records/weightEntry";
import type { Reader } from "./database";
import { selectRecords } from "./records";

/** A macro that no entry knows is missing. One that any entry does not know is `lacking`. */
type Intake = Nutrients & { lacking: MacroKey[] };

type IntakeRow = { date: Day; kcal: number; entries: number } & Record<MacroKey, number | null> &
  Record<`${MacroKey}Known`, number>;

const macroColumns = macroKeys
  .map((key) => `SUM(body ->> '$.${key}') AS ${key}, COUNT(body ->> '$.${key}') AS ${key}Known`)
  .join(", ");

/** Days without an entry are left out. */
export async function readIntakeByDay(
  sql: Reader,
  { from, to }: DaySpan,
): Promise<Record<Day, Intake>> {
  const rows = await sql.all<IntakeRow>(
    `SELECT date, SUM(kcal) AS kcal, COUNT(*) AS entries, ${macroColumns} FROM food_entries
     WHERE deleted = 0 AND date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
  return Object.fromEntries(rows.map((row) => [row.date, intakeOf(row)]));
}

function intakeOf(row: IntakeRow): Intake {
  return {
    kcal: row.kcal,
    proteinG: row.proteinG ?? undefined,
    carbG: row.carbG ?? undefined,
    fatG: row.fatG ?? undefined,
    lacking: macroKeys.filter((key) => row[`${key}Known`] < row.entries),
  };
}

/** Newest first. */
export function readLatestWeights(sql: Reader, count: number): Promise<WeightEntry[]> {
  return selectRecords(sql, "weightEntry", "WHERE deleted = 0 ORDER BY date DESC LIMIT ?", [count]);
}
