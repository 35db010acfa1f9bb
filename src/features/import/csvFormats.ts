import type { NutrientKey } from "@/src/records/nutrients";

export type Field =
  NutrientKey | "date" | "meal" | "name" | "deleted" | "metric" | "unit" | "weight";

/** The names that each field's column can have: in lower case, without a unit in brackets. */
export type ColumnNames = Partial<Record<Field, string[]>>;

export type CsvFormat = {
  /** What one row stands for. */
  row: "food" | "meal" | "day" | "weight";
  /** The columns that the format is known by. */
  required: ColumnNames;
  optional: ColumnNames;
};

const date = ["date", "day"];
const deleted = ["deleted"];

const nutrients: Record<NutrientKey, string[]> = {
  kcal: ["calories", "energy"],
  proteinG: ["protein"],
  carbG: ["carbohydrates", "carbs"],
  fatG: ["fat"],
  fibreG: ["fiber", "fibre"],
  sugarG: ["sugar", "sugars"],
  satFatG: ["saturated fat", "saturated"],
  sodiumMg: ["sodium"],
};

/** The first format that fits a header is the file's. */
export const csvFormats: CsvFormat[] = [
  // Lose It's food log and weekly summary.
  {
    row: "food",
    required: { date, name: ["name"], meal: ["meal", "type"] },
    optional: { ...nutrients, unit: ["units"], deleted },
  },
  // Cronometer's servings.
  {
    row: "food",
    required: { date, name: ["food name", "food"] },
    optional: { ...nutrients, meal: ["group", "meal"], deleted },
  },
  // MyFitnessPal's nutrition summary.
  { row: "meal", required: { date, meal: ["meal"] }, optional: nutrients },
  // Cronometer's daily summary, which can be split by meal.
  {
    row: "day",
    required: { date, kcal: ["energy"] },
    optional: { ...nutrients, meal: ["group"] },
  },
  // Cronometer's biometrics.
  {
    row: "weight",
    required: { date, metric: ["metric"], weight: ["amount"] },
    optional: { unit: ["unit"] },
  },
  // MyFitnessPal's measurements and Lose It's weights.
  {
    row: "weight",
    required: { date, weight: ["weight"] },
    optional: { unit: ["unit", "units"], deleted },
  },
];

/** Files that fit a format and must not be read, each with the columns that give it away. */
export const lookalikes = [
  { problem: "ownCsv", names: ["food", "brand", "water", "weight"] },
  { problem: "workouts", names: ["weight", "reps"] },
] as const;
