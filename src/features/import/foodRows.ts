import { roundedNutrients } from "@/src/features/diary/nutrients";
import type { Separators } from "@/src/ports/region";
import { meals, type Meal } from "@/src/records/foodEntry";
import { maxLength } from "@/src/records/limits";
import { nutrientKeys, type Nutrients } from "@/src/records/nutrients";
import { isUnknown, readCsvFigure } from "./csvFigures";
import { keyword, type Header } from "./csvHeader";
import type { Row } from "./csvTable";
import type { Skip } from "./skippedRows";

/** `label` is the food's name or, where a row sums up a meal, the file's own name for that meal. */
export type Eaten = { meal: Meal; label: string; nutrients: Nutrients };

export function readFoodRow(
  { cells }: Row,
  { format, columns }: Header,
  separators: Separators,
): Eaten | Skip {
  const figures: Partial<Nutrients> = {};
  for (const key of nutrientKeys) {
    const cell = cells[key] ?? "";
    if (isUnknown(cell)) continue;
    const figure = readCsvFigure(cell, key, columns[key]?.unit ?? "", separators);
    if (typeof figure !== "number") return figure;
    figures[key] = figure;
  }
  if (figures.kcal === undefined) return { reason: "noCalories" };

  const { meal = "", name = "" } = cells;
  return {
    meal: mealOf(meal),
    label: tidyName(format.row === "food" ? name : meal),
    nutrients: roundedNutrients((key) => figures[key]),
  };
}

/** People rename their meals. One that names none of ours, or names a snack, goes to snacks. */
function mealOf(cell: string): Meal {
  const name = keyword(cell).replace("supper", "dinner");
  if (/snack|after|before/.test(name)) return "snacks";
  return meals.find((meal) => name.includes(meal)) ?? "snacks";
}

/** One line that fits a record, and does not end in half an emoji. */
function tidyName(name: string): string {
  return name
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .slice(0, maxLength.name)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trim();
}
