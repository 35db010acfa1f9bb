import { idPrefixes, isSummary } from "@/src/features/import/importedEntries";
import type { DiaryEntries } from "@/src/features/import/readDiaryCsv";
import type { DraftOf } from "@/src/records/kinds";
import type { Reader, Transaction } from "@/src/storage/database";
import { readRecordsById, saveRecords } from "@/src/storage/records";
import { readDaysByIdPrefix } from "@/src/storage/wholeDiary";
import { inBatches, type OnProgress } from "./batches";

type ImportedKind = "foodEntry" | "weightEntry";

export function listsOf({
  foodEntries,
  weightEntries,
}: DiaryEntries): { kind: ImportedKind; records: DraftOf[ImportedKind][] }[] {
  return [
    { kind: "foodEntry", records: foodEntries },
    { kind: "weightEntry", records: weightEntries },
  ];
}

export function countEntries({ foodEntries, weightEntries }: DiaryEntries): number {
  return foodEntries.length + weightEntries.length;
}

/** An entry that was imported before is not new, even if it has since been edited or deleted. */
export async function findNewEntries(
  sql: Reader,
  { foodEntries, weightEntries }: DiaryEntries,
): Promise<DiaryEntries> {
  const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);
  const imported = await readRecordsById(sql, "foodEntry", idsOf(foodEntries));
  const weights = await readRecordsById(sql, "weightEntry", idsOf(weightEntries));
  const detailedDays = await readDaysByIdPrefix(sql, idPrefixes.detail);
  const summedDays = await readDaysByIdPrefix(sql, idPrefixes.summary);
  return {
    foodEntries: foodEntries.filter((entry) => {
      const countedOtherwise = isSummary(entry) ? detailedDays : summedDays;
      return !imported.has(entry.id) && !countedOtherwise.has(entry.date);
    }),
    weightEntries: weightEntries.filter(({ id }) => !weights.has(id) || weights.get(id)?.deleted),
  };
}

/** Adds the entries that are new, and says how many those were. */
export async function importEntries(
  tx: Transaction,
  entries: DiaryEntries,
  onProgress?: OnProgress,
): Promise<number> {
  const fresh = await findNewEntries(tx, entries);
  await inBatches(listsOf(fresh), (kind, batch) => saveRecords(tx, kind, batch), onProgress);
  return countEntries(fresh);
}
