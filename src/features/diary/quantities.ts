import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped, measures } from "@/src/features/numbers/measures";
import { baseUnits, type FoodSnapshot, type Helping, type Portion } from "@/src/records/food";
import { limits } from "@/src/records/limits";
import type { UnitSystem } from "@/src/records/profile";

/** How much of a food, as the person counted it: 2 of "slice", 150 of "g". */
export type Quantity = Pick<Helping, "amount" | "unit">;

export const SERVING = "serving";

const imperialOf = { g: measures.oz, ml: measures.flOz };

/** The units that foods have by themselves, which an own portion cannot be named after. */
export const builtInUnits: string[] = [...baseUnits, measures.oz.unit, measures.flOz.unit, SERVING];

/** Every unit that a food can be counted in. Weight and volume never mix. */
export function unitsOf(food: FoodSnapshot): Portion[] {
  const imperial = imperialOf[food.baseUnit];
  const measured = [
    { label: food.baseUnit, amount: 1 },
    { label: imperial.unit, amount: imperial.size },
  ];
  const units = [
    ...(food.servingsOnly ? [] : measured),
    ...(food.servingSize ? [{ label: SERVING, amount: food.servingSize }] : []),
    ...food.portions,
  ];
  return units.filter(
    (unit, index) => units.findIndex(({ label }) => label === unit.label) === index,
  );
}

/** The units to choose from. In metric, ounces appear only where they are already in use. */
export function offeredUnits(food: FoodSnapshot, system: UnitSystem, inUse: string): string[] {
  const ounces: string = imperialOf[food.baseUnit].unit;
  return unitsOf(food)
    .map(({ label }) => label)
    .filter((unit) => unit !== ounces || system === "imperial" || inUse === ounces);
}

/** How many g or ml one unit holds, or undefined if the food has no such unit. */
export function unitSize(food: FoodSnapshot, unit: string): number | undefined {
  return unitsOf(food).find(({ label }) => label === unit)?.amount;
}

export function gramsOf(food: FoodSnapshot, { amount, unit }: Quantity): number {
  const size = unitSize(food, unit);
  if (size === undefined) throw new Error(`The food has no unit "${unit}"`);
  return roundTo(amount * size, 6);
}

/** 100 of g or ml, and one of anything else. */
export function usualQuantity(food: FoodSnapshot, unit: string): Quantity {
  return { amount: unit === food.baseUnit ? 100 : 1, unit };
}

/** What was logged last time if the food as it is now allows that, else its most natural one. */
export function startingQuantity(food: FoodSnapshot, last?: Quantity): Quantity {
  const size = last && unitSize(food, last.unit);
  if (size && last.amount * size <= limits.portionAmount.max)
    return { amount: last.amount, unit: last.unit };
  return usualQuantity(
    food,
    food.servingSize ? SERVING : (food.portions[0]?.label ?? food.baseUnit),
  );
}

/** Whether a unit is a plain weight or volume of this food, which needs no explaining. */
function isMeasuredUnit(food: FoodSnapshot, unit: string): boolean {
  return unit === food.baseUnit || unit === imperialOf[food.baseUnit].unit;
}

function formatGrams(food: FoodSnapshot, quantity: Quantity, formats: Formats): string {
  return `${formats.figure(gramsOf(food, quantity), measures.g)} ${food.baseUnit}`;
}

/** `g` or `slice (38 g)`. */
export function describeUnit(food: FoodSnapshot, unit: string, formats: Formats): string {
  return isMeasuredUnit(food, unit)
    ? unit
    : `${unit} (${formatGrams(food, { amount: 1, unit }, formats)})`;
}

/** `150 g`, `1 slice (38 g)` or `2 × slice (76 g)`. */
export function formatQuantity(food: FoodSnapshot, quantity: Quantity, formats: Formats): string {
  const { amount, unit } = quantity;
  if (isMeasuredUnit(food, unit)) return formats.amount(amount, asTyped(unit));
  const count = formats.amount(amount, asTyped(amount === 1 ? unit : `× ${unit}`));
  if (food.servingsOnly) return count;
  return `${count} (${formatGrams(food, quantity, formats)})`;
}
