import { unparse } from "papaparse";
import { entryName } from "@/src/features/diary/entries";
import type { Formats } from "@/src/features/numbers/formats";
import { nutrientMeasures, toShown } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { meals, type FoodEntry } from "@/src/records/foodEntry";
import { nutrientKeys } from "@/src/records/nutrients";
import type { WeightEntry } from "@/src/records/weightEntry";

export type Diary = {
  entries: FoodEntry[];
  waterByDay: Record<Day, number>;
  weights: WeightEntry[];
};

const plainColumns = ["date", "meal", "food", "brand", "amount", "unit"] as const;
const columns = [...plainColumns, ...nutrientKeys, "water", "weight"] as const;

type Row = { date: Day } & Partial<Record<(typeof columns)[number], string | number>>;

/** Without it, Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** papaparse's own pattern misses a formula after a space, or one with a line break in it. */
const FORMULA = /^\s*[=+\-@]/;

/** Day by day: a row for each entry, then one for the water and one for the weight. */
export function writeDiaryCsv({ entries, waterByDay, weights }: Diary, formats: Formats): string {
  const { volume, weight, separators } = formats;
  const rows: Row[] = [
    ...entries
      .filter(({ deleted }) => !deleted)
      .sort(inMealOrder)
      .map(entryRow),
    ...Object.entries(waterByDay).map(([date, ml]) => ({ date, water: toShown(ml, volume) })),
    ...weights.map(({ date, kg }) => ({ date, weight: toShown(kg, weight) })),
  ].sort((a, b) => inTextOrder(a.date, b.date));

  const fields = [
    ...plainColumns.map((column) => t(`export.columns.${column}`)),
    ...nutrientKeys.map((key) => `${t(`nutrients.${key}`)} (${nutrientMeasures[key].unit})`),
    `${t("export.columns.water")} (${volume.unit})`,
    `${t("export.columns.weight")} (${weight.unit})`,
  ];
  // Where decimals take a comma, spreadsheets expect semicolons between the cells.
  const [decimal, delimiter] = separators.decimal === "," ? [",", ";"] : [".", ","];
  const toCell = (value?: string | number): string | undefined =>
    typeof value === "number" ? String(value).replace(".", decimal) : value;
  const data = rows.map((row) => columns.map((column) => toCell(row[column])));
  return (
    BYTE_ORDER_MARK +
    unparse([fields, ...data], { delimiter, quotes: true, escapeFormulae: FORMULA })
  );
}

function entryRow(entry: FoodEntry): Row {
  return {
    ...entry,
    meal: t(`meals.${entry.meal}`),
    food: entryName(entry),
    brand: entry.foodSnapshot?.brand,
  };
}

function inMealOrder(a: FoodEntry, b: FoodEntry): number {
  return meals.indexOf(a.meal) - meals.indexOf(b.meal) || inTextOrder(a.createdAt, b.createdAt);
}

/** Dates and instants sort as plain text, which is much quicker than `localeCompare` on a phone. */
function inTextOrder(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
