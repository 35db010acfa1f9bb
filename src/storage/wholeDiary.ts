import type { Day } from "@/src/records/fields";
import type { RecordKind } from "@/src/records/kinds";
import type { Reader } from "./database";
import { tables } from "./records";

/** The next records as stored JSON, with tombstones but without cached search hits. */
export function readBodiesAfter(
  sql: Reader,
  kind: RecordKind,
  id: string,
  count: number,
): Promise<{ id: string; body: string }[]> {
  const notCached = kind === "food" ? "AND cached_at IS NULL" : "";
  return sql.all(
    `SELECT id, body FROM ${tables[kind]} WHERE id > ? ${notCached} ORDER BY id LIMIT ?`,
    [id, count],
  );
}

/** The days that have a food entry whose id starts with `prefix`. */
export async function readDaysByIdPrefix(sql: Reader, prefix: string): Promise<Set<Day>> {
  const rows = await sql.all<{ date: Day }>(
    "SELECT DISTINCT date FROM food_entries WHERE deleted = 0 AND id GLOB ?",
    [`${prefix}*`],
  );
  return new Set(rows.map(({ date }) => date));
}
