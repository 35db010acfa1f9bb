import type { WeighIn } from "@/src/features/weight/weightForm";
import { weightKey } from "@/src/records/weightEntry";
import type { Transaction } from "@/src/storage/database";
import { saveRecords } from "@/src/storage/records";

/** Replaces that date's weight, if it has one. */
export function saveWeight(tx: Transaction, { date, kg }: WeighIn): Promise<void> {
  return saveRecords(tx, "weightEntry", [{ ...weightKey(date), kg }]);
}
