import { amountRule } from "@/src/features/diary/portionForm";
import { usualQuantity, type Quantity } from "@/src/features/diary/quantities";
import { readFigure } from "@/src/features/forms/readFigure";
import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import type { FoodDraft } from "@/src/records/food";
import type { FoodOffer } from "./foodOffer";
import { hasAmount } from "./typedAmounts";
import type { MealPart } from "./typedMeal";
import { oneTypedUnit } from "./typedQuantity";

/** What the person changed about a part in the review. */
export type PartChanges = { match?: FoodOffer; amount?: string; unit?: string; leftOut?: boolean };

/** A part as the review shows it. It has either an `offer` to log or a `problem` to settle. */
export type ReviewedPart = {
  food?: FoodDraft;
  amount: string;
  unit?: string;
  offer?: FoodOffer;
  problem?: string;
};

export function reviewPart(part: MealPart, changes: PartChanges, formats: Formats): ReviewedPart {
  const match = changes.match ?? part.match;
  if (!match) return { amount: "", problem: t("typedMeal.unmatched") };

  const { food } = match;
  const start = hasAmount(part)
    ? typedQuantity(part, food, changes.unit, formats)
    : suggestedQuantity(part, match, changes.unit);
  const amount = changes.amount ?? part.unclearAmount ?? formats.figure(start.amount, asTyped(""));
  const { unit } = start;
  if (unit === undefined) {
    const problem = part.unit
      ? t("typedMeal.noSuchUnit", { unit: part.unit })
      : t("typedMeal.noUnit");
    return { food, amount, problem };
  }

  const reading = readFigure(amount, { ...amountRule(food, unit), initial: start.amount }, formats);
  return "value" in reading
    ? { food, amount, unit, offer: { food, quantity: { amount: reading.value, unit } } }
    : { food, amount, unit, problem: reading.problem };
}

/** The typed figure stays when another unit is chosen for it. */
function typedQuantity(
  part: MealPart,
  food: FoodDraft,
  chosenUnit: string | undefined,
  formats: Formats,
): Partial<Quantity> {
  const one = oneTypedUnit(food, part, formats.units);
  const unit = chosenUnit ?? one?.unit;
  const size = one && one.unit === unit ? one.amount : 1;
  return { amount: part.amount && roundTo(part.amount * size, 3), unit };
}

/** With no amount typed, a food is offered as it is in any list. */
function suggestedQuantity(
  { isAddition }: MealPart,
  { food, quantity }: FoodOffer,
  chosenUnit: string | undefined,
): Partial<Quantity> {
  // The milk in a tea is not a glass of milk, so its amount is asked for.
  if (isAddition && food.baseUnit === "ml") return { unit: chosenUnit ?? food.baseUnit };
  return chosenUnit && chosenUnit !== quantity.unit ? usualQuantity(food, chosenUnit) : quantity;
}
