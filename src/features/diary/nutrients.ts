import { roundTo, sum } from "@/src/features/numbers/arithmetic";
import { nutrientMeasures } from "@/src/features/numbers/measures";
import {
  nutrientKeys,
  type NutrientKey,
  type Nutrients,
  type Per100,
} from "@/src/records/nutrients";

/** Builds nutrients with kcal whole and the rest to one decimal. Unknown ones stay missing. */
export function roundedNutrients(valueOf: (key: NutrientKey) => number | undefined): Nutrients {
  const nutrients: Nutrients = { kcal: 0 };
  for (const key of nutrientKeys) {
    const value = valueOf(key);
    if (value !== undefined) nutrients[key] = roundTo(value, nutrientMeasures[key].storedDecimals);
  }
  return nutrients;
}

export function nutrientsIn(per100: Per100, grams: number): Nutrients {
  return roundedNutrients((key) => {
    const value = per100[key];
    return value === undefined ? undefined : (value * grams) / 100;
  });
}

/** Adds up what the rows show. A nutrient that no row knows stays unknown. */
export function totalNutrients(rows: readonly Nutrients[]): Nutrients {
  return roundedNutrients((key) => {
    const known = rows.flatMap((row) => row[key] ?? []);
    return rows.length > 0 && known.length === 0 ? undefined : sum(known);
  });
}

export function countLacking(rows: readonly Nutrients[], key: NutrientKey): number {
  return rows.filter((row) => row[key] === undefined).length;
}
