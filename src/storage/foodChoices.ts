import type { ChoiceName } from "@/src/records/foodChoice";
import type { Reader } from "./database";
import { selectRecords } from "./records";

/** The ids of the foods that have this choice turned on. */
export async function readChosenIds(sql: Reader, choice: ChoiceName): Promise<string[]> {
  const choices = await selectRecords(sql, "foodChoice", "WHERE deleted = 0 AND body ->> ?", [
    choice,
  ]);
  return choices.map(({ id }) => id);
}
