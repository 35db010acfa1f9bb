import type { DaySpan } from "@/src/records/fields";
import type { RecordOf } from "@/src/records/kinds";
import type { Reader } from "./database";
import { selectRecords, tables } from "./records";

type DatedKind = "goals" | "weightEntry" | "activityDay" | "waterEntry";

/** The records dated within a span, oldest first. */
export function readDated<Kind extends DatedKind>(
  sql: Reader,
  kind: Kind,
  { from, to }: DaySpan,
): Promise<RecordOf[Kind][]> {
  return selectRecords(sql, kind, "WHERE deleted = 0 AND date BETWEEN ? AND ? ORDER BY date", [
    from,
    to,
  ]);
}

/** For records that hold until the next one: those in a span, and the one in force at its start. */
export async function readInForce<Kind extends "goals" | "weightEntry">(
  sql: Reader,
  kind: Kind,
  { from, to }: DaySpan,
): Promise<RecordOf[Kind][]> {
  const [earlier] = await sql.all<{ date: string }>(
    `SELECT date FROM ${tables[kind]} WHERE deleted = 0 AND date <= ? ORDER BY date DESC LIMIT 1`,
    [from],
  );
  return readDated(sql, kind, { from: earlier?.date ?? from, to });
}
