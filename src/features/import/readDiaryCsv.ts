import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import type { Day, Draft } from "@/src/records/fields";
import { weightKey, type WeightEntry } from "@/src/records/weightEntry";
import { findDateOrder, readDate, type DateOrder } from "./csvDates";
import { findSeparators } from "./csvFigures";
import { keyword } from "./csvHeader";
import { readTable, type Row, type Table } from "./csvTable";
import { readFoodRow, type Eaten } from "./foodRows";
import { toEntries, type ImportedEntry } from "./importedEntries";
import type { Skip, SkippedRow } from "./skippedRows";
import { findUnitless, holdsWeight, readWeightRow, type WeightUnit } from "./weightRows";

export type Answers = { weightUnit?: WeightUnit; dateOrder?: DateOrder };

/** What a file leaves open, with a cell that shows it. */
export type ImportQuestion = { about: keyof Answers; example: string };

export type DiaryEntries = { foodEntries: ImportedEntry[]; weightEntries: Draft<WeightEntry>[] };

/** While there is a question or a problem, there are no entries. */
export type DiaryCsv = DiaryEntries & {
  skipped: SkippedRow[];
  questions: ImportQuestion[];
  /** Why the whole file cannot be used. */
  problem?: string;
};

const nothing: DiaryCsv = { foodEntries: [], weightEntries: [], skipped: [], questions: [] };

/** Reads a MyFitnessPal, Cronometer or Lose It file. `answers` settle only what it leaves open. */
export function readDiaryCsv(text: string, answers: Answers = {}): DiaryCsv {
  try {
    const table = readTable(text);
    if (!table) return { ...nothing, problem: t(text.trim() ? "import.unknown" : "file.empty") };
    if (table.format.row !== "weight" && !table.columns.kcal) {
      return { ...nothing, problem: t("import.noCalories") };
    }
    return askOrRead(table, answers);
  } catch (error) {
    if (error instanceof FileRefusal) return { ...nothing, problem: error.message };
    throw error;
  }
}

function askOrRead(table: Table, answers: Answers): DiaryCsv {
  const dateCells = [...new Set(table.rows.map(({ cells }) => cells.date ?? ""))];
  const { order = answers.dateOrder, example } = findDateOrder(dateCells);
  const rows = table.format.row === "weight" ? table.rows.filter(holdsWeight) : table.rows;
  const unitless = answers.weightUnit ? undefined : findUnitless(rows, table);

  const questions: ImportQuestion[] = [];
  if (!order) questions.push({ about: "dateOrder", example });
  if (unitless) questions.push({ about: "weightUnit", example: unitless });
  if (!order || unitless) return { ...nothing, questions };

  const dates = new Map(dateCells.map((cell) => [cell, readDate(cell, order)]));
  return readEntries({ ...table, rows }, dates, answers.weightUnit);
}

function readEntries(
  table: Table,
  dates: Map<string, Day | undefined>,
  unit?: WeightUnit,
): DiaryCsv {
  const separators = findSeparators(table);
  const readRow = table.format.row === "weight" ? readWeightRow : readFoodRow;
  const eaten: (Eaten & { date: Day })[] = [];
  const weights = new Map<Day, Draft<WeightEntry>>();
  const skipped: SkippedRow[] = [];

  for (const row of table.rows) {
    const { line, cells } = row;
    const date = dates.get(cells.date ?? "");
    const reading = whyNoEntry(row) ?? readRow(row, table, separators, unit);
    if (!date) skipped.push({ line, reason: "notDate", cell: cells.date });
    else if ("reason" in reading) skipped.push({ line, ...reading });
    else if ("nutrients" in reading) eaten.push({ ...reading, date });
    else if (weights.has(date)) skipped.push({ line, reason: "secondWeight" });
    else weights.set(date, { ...weightKey(date), kg: reading.kg });
  }
  return {
    foodEntries: toEntries(eaten, table.format),
    weightEntries: [...weights.values()],
    skipped,
    questions: [],
  };
}

/** Spreadsheets translate `true`, so every mark but a plain no means deleted. */
const NOT_DELETED = /^(0([.,]0+)?|no?|n\/a|fal\w+|faux|onwaar|)$/;
const TOTAL = /^(grand |daily )?totals?:?$/;

function whyNoEntry({ cells, aligned }: Row): Skip | undefined {
  const { meal = "", unit = "", deleted = "" } = cells;
  if (keyword(meal) === "exercise" || keyword(unit) === "minutes") return { reason: "exercise" };
  if (TOTAL.test(keyword(meal))) return { reason: "total" };
  if (!aligned) return { reason: "misaligned" };
  if (!NOT_DELETED.test(keyword(deleted))) return { reason: "deleted" };
  return undefined;
}
