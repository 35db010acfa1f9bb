import type { NutrientKey } from "@/src/records/nutrients";
import { roundTo } from "./arithmetic";

/** A unit that a figure is shown and typed in. What is stored is always metric. */
export type Measure = {
  unit: string;
  /** How much of the stored metric unit one of these is. */
  size: number;
  shownDecimals: number;
  storedDecimals: number;
};

export const measures = {
  count: { unit: "", size: 1, shownDecimals: 0, storedDecimals: 0 },
  percent: { unit: "%", size: 1, shownDecimals: 0, storedDecimals: 0 },
  kcal: { unit: "kcal", size: 1, shownDecimals: 0, storedDecimals: 0 },
  g: { unit: "g", size: 1, shownDecimals: 1, storedDecimals: 1 },
  mg: { unit: "mg", size: 1, shownDecimals: 1, storedDecimals: 1 },
  oz: { unit: "oz", size: 28.349523125, shownDecimals: 1, storedDecimals: 1 },
  kg: { unit: "kg", size: 1, shownDecimals: 1, storedDecimals: 2 },
  lb: { unit: "lb", size: 0.45359237, shownDecimals: 1, storedDecimals: 2 },
  ml: { unit: "ml", size: 1, shownDecimals: 0, storedDecimals: 0 },
  flOz: { unit: "fl oz", size: 29.5735295625, shownDecimals: 1, storedDecimals: 0 },
  cm: { unit: "cm", size: 1, shownDecimals: 1, storedDecimals: 1 },
  inch: { unit: "in", size: 2.54, shownDecimals: 1, storedDecimals: 2 },
} as const satisfies Record<string, Measure>;

export const nutrientMeasures: Record<NutrientKey, Measure> = {
  kcal: measures.kcal,
  proteinG: measures.g,
  carbG: measures.g,
  fatG: measures.g,
  fibreG: measures.g,
  sugarG: measures.g,
  satFatG: measures.g,
  sodiumMg: measures.mg,
};

/** For a figure that is kept as it was typed, such as a label's value or a number of slices. */
export function asTyped(unit: string): Measure {
  return { unit, size: 1, shownDecimals: 2, storedDecimals: 3 };
}

export function toShown(stored: number, measure: Measure): number {
  return roundTo(stored / measure.size, measure.shownDecimals);
}

export function toStored(shown: number, measure: Measure): number {
  return roundTo(shown * measure.size, measure.storedDecimals);
}
