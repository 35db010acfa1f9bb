import type { Food } from "@/src/records/food";
import type { Reader } from "./database";
import { selectRecords } from "./records";

export function readOwnFoods(sql: Reader): Promise<Food[]> {
  return selectRecords(
    sql,
    "food",
    "WHERE deleted = 0 AND source = 'custom' ORDER BY lower(body ->> '$.name')",
  );
}
