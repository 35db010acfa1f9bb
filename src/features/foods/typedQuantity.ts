import { SERVING, unitsOf, type Quantity } from "@/src/features/diary/quantities";
import { roundTo } from "@/src/features/numbers/arithmetic";
import { measures } from "@/src/features/numbers/measures";
import type { FoodSnapshot } from "@/src/records/food";
import type { UnitSystem } from "@/src/records/profile";
import type { TypedPart } from "./typedPart";
import { unitWritten } from "./typedUnits";
import { stemsOf } from "./words";

export const ML_PER_CUP = 8 * measures.flOz.size;
const ML_PER_PINT = { metric: 568, imperial: 473 };

const mlPerSpoon = new Map([
  ["tsp", ML_PER_CUP / 48],
  ["tbsp", ML_PER_CUP / 16],
  ["cup", ML_PER_CUP],
]);

/** Portions that are not one of the food: "12 grapes" are not 12 cups, nor "1 salad" a leaf. */
const NOT_ONE_ITEM = new Set([
  "cup",
  "tbsp",
  "tsp",
  "handful",
  "pinch",
  "bag",
  "box",
  "leaf",
  SERVING,
]);

/** What one of a part's unit is in the food's own units. Undefined if the food has nothing like it. */
export function oneTypedUnit(
  food: FoodSnapshot,
  { unit, query }: TypedPart,
  system: UnitSystem,
): Quantity | undefined {
  if (unit === undefined) return oneOf(pieceOf(food, query));
  return (
    oneOf(unitsOf(food).find(({ label }) => labelWords(label).join(" ") === unit)?.label) ??
    inBaseUnit(food, unit, system) ??
    inOtherSpoon(food, unit) ??
    oneOf(singlesOf(food).find((label) => labelWords(label).includes(unit))) ??
    oneOf(unit === "piece" ? pieceOf(food, query) : undefined)
  );
}

function oneOf(unit: string | undefined): Quantity | undefined {
  return unit === undefined ? undefined : { amount: 1, unit };
}

/** The labels of a food's portions, but not "2 slices", which is not one slice. */
function singlesOf(food: FoodSnapshot): string[] {
  return food.portions.map(({ label }) => label).filter((label) => !/^[\d.,/]+ /.test(label));
}

/** "Large rasher, grilled" gives `large` and `slice`. */
function labelWords(label: string): string[] {
  return label
    .replace(/ ?[,(].*/, "")
    .split(" ")
    .map(unitWritten);
}

/** What a bare count is of: the portion named after the food, or else the first that is one item. */
function pieceOf(food: FoodSnapshot, query: string): string | undefined {
  const labels = singlesOf(food);
  const typed = stemsOf(query);
  return (
    labels.find((label) => stemsOf(label).every((stem) => typed.includes(stem))) ??
    labels.find((label) => !labelWords(label).some((word) => NOT_ONE_ITEM.has(word))) ??
    (food.servingSize ? SERVING : undefined) ??
    (food.baseUnit === "ml" ? labels[0] : undefined)
  );
}

/** Weights suit only foods in g, and volumes only foods in ml. */
function inBaseUnit(food: FoodSnapshot, unit: string, system: UnitSystem): Quantity | undefined {
  if (food.servingsOnly) return undefined;
  // "12 oz" of a drink means fluid ounces.
  if (unit === measures.oz.unit) return oneOf(measures.flOz.unit);
  const sizes: Record<string, number> =
    food.baseUnit === "g"
      ? { kg: 1000, lb: 1000 * measures.lb.size }
      : { cl: 10, l: 1000, pint: ML_PER_PINT[system], ...Object.fromEntries(mlPerSpoon) };
  const size = sizes[unit];
  return size ? { amount: roundTo(size), unit: food.baseUnit } : undefined;
}

/** A teaspoon of honey is a third of its tablespoon. */
function inOtherSpoon(food: FoodSnapshot, unit: string): Quantity | undefined {
  const typedMl = mlPerSpoon.get(unit);
  for (const { label } of food.portions) {
    const portionMl = mlPerSpoon.get(labelWords(label).join(" "));
    if (typedMl && portionMl) return { amount: typedMl / portionMl, unit: label };
  }
  return undefined;
}
