import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import { isSummary } from "./importedEntries";
import { readDiaryCsv, type Answers, type DiaryEntries, type ImportQuestion } from "./readDiaryCsv";
import { groupSkipped, type SkippedGroup } from "./skippedRows";
import type { CsvFile } from "./unpackCsvFiles";

export type DiaryFiles = DiaryEntries & {
  questions: ImportQuestion[];
  skipped: SkippedGroup[];
  /** The diary files in a ZIP that could not be used, while others could. */
  refused: { file: string; problem: string }[];
};

/** Reads the files of one export together. It is refused if none of them can be used. */
export function readDiaryFiles(files: CsvFile[], answers: Answers): DiaryFiles {
  const readings = files.map(({ name, text }) => ({ file: name, ...readDiaryCsv(text, answers) }));

  // An export also holds notes, recipes and the like, which are not worth a mention.
  const unrelated: string[] = [t("import.unknown"), t("file.empty")];
  const problems = readings.flatMap(({ file, problem }) => (problem ? [{ file, problem }] : []));
  const refused = problems.filter(({ problem }) => !unrelated.includes(problem));
  if (problems.length === files.length) throw new FileRefusal((refused[0] ?? problems[0])?.problem);

  const entries = readings.flatMap(({ foodEntries }) => foodEntries);
  const detailedDays = new Set(
    entries.filter((entry) => !isSummary(entry)).map(({ date }) => date),
  );
  const questions = readings.flatMap((reading) => reading.questions);
  return {
    foodEntries: uniqueBy("id", entries).filter(
      (entry) => !(isSummary(entry) && detailedDays.has(entry.date)),
    ),
    weightEntries: uniqueBy(
      "id",
      readings.flatMap(({ weightEntries }) => weightEntries),
    ),
    questions: uniqueBy("about", questions),
    skipped: readings.flatMap(({ file, skipped }) => groupSkipped(file, skipped)),
    refused,
  };
}

function uniqueBy<Item>(key: keyof Item, items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item[key], item])).values()];
}
