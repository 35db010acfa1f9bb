import type { BaseUnit, FoodDraft } from "@/src/records/food";
import { nutrientKeys, per100Schema } from "@/src/records/nutrients";

/** Rows are tuples because thousands of repeated keys would double the table's size. */
export type TableRow = [
  usdaId: string,
  description: string,
  baseUnit: BaseUnit,
  /** In the order of `nutrientKeys`. Null is unknown. */
  per100: (number | null)[],
  portions: [label: string, amount: number][],
];

/** The listed foods come first. `names` has theirs, by position, with the shown name first. */
export type FoodTable = { rows: TableRow[]; names: string[][] };

/** What the build writes. Both parts are JSON texts, which cost nothing until they are parsed. */
export type PackedFoodTable = { table: string; index: string };

export function foodOf(row: TableRow, listedName: string | undefined): FoodDraft {
  const [usdaId, description, baseUnit, per100, portions] = row;
  return {
    id: `usda-${usdaId}`,
    source: "database",
    ...(listedName ? { name: listedName, description } : { name: description }),
    baseUnit,
    per100: per100Schema.parse(
      Object.fromEntries(nutrientKeys.map((key, at) => [key, per100[at] ?? undefined])),
    ),
    portions: portions.map(([label, amount]) => ({ label, amount })),
  };
}
