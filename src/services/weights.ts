import type { WeighIn } from "@/src/features/weight/weightForm";
import type { Day, Draft } from "@/src/records/fields";
import { weightKey, type WeightEntry } from "@/src/records/weightEntry";
import type { Transaction } from "@/src/storage/database";
import { readRecordsById, saveRecords, setDeleted } from "@/src/storage/records";

/** Replaces that date's weight, if it has one. */
export function saveWeight(tx: Transaction, { date, kg }: WeighIn): Promise<void> {
  return saveRecords(tx, "weightEntry", [{ ...weightKey(date), kg }]);
}

/** Saves a weight and takes it off the date that it had before. Returns the records that undo this. */
export async function enterWeight(
  tx: Transaction,
  weighIn: WeighIn,
  formerDate: Day = weighIn.date,
): Promise<Draft<WeightEntry>[]> {
  const { id } = weightKey(weighIn.date);
  const formerId = weightKey(formerDate).id;
  const before = await readRecordsById(tx, "weightEntry", [id, formerId]);
  if (formerId !== id) await setDeleted(tx, "weightEntry", [formerId], true);
  await saveWeight(tx, weighIn);
  const added = before.has(id) ? [] : [{ id, ...weighIn, deleted: true }];
  return [...before.values(), ...added];
}
