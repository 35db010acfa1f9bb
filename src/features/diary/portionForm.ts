import { z } from "zod";
import { refuse, type FormModel } from "@/src/features/forms/fields";
import { readFigure, type FigureRule } from "@/src/features/forms/readFigure";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped } from "@/src/features/numbers/measures";
import { daySchema } from "@/src/records/fields";
import type { FoodSnapshot } from "@/src/records/food";
import { meals, type MealSlot } from "@/src/records/foodEntry";
import { limits } from "@/src/records/limits";
import { unitSize, type Quantity } from "./quantities";

export type PortionChoice = Quantity & MealSlot & { countsAsWater?: boolean };
export type TypedPortion = Omit<PortionChoice, "amount"> & { amount: string };

/** The limit holds for the number typed, and for the g or ml that it comes to. */
export function amountRule(food: FoodSnapshot, unit: string): FigureRule {
  const { min, max } = limits.portionAmount;
  const size = Math.max(unitSize(food, unit) ?? 1, 1);
  return { measure: asTyped(unit), range: { min, max: max / size }, aboveZero: true };
}

export function portionForm(
  food: FoodSnapshot,
  start: PortionChoice,
  formats: Formats,
): FormModel<TypedPortion, PortionChoice> {
  return {
    schema: z
      .object({
        amount: z.string(),
        unit: z.string(),
        meal: z.enum(meals),
        date: daySchema,
        countsAsWater: z.boolean().optional(),
      })
      .transform((typed, context) => {
        const reading = readFigure(
          typed.amount,
          { ...amountRule(food, typed.unit), initial: start.amount },
          formats,
        );
        return "value" in reading
          ? { ...typed, amount: reading.value }
          : refuse(context, reading.problem, "amount");
      }),
    initial: {
      amount: formats.figure(start.amount, asTyped(start.unit)),
      unit: start.unit,
      meal: start.meal,
      date: start.date,
      countsAsWater: start.countsAsWater ?? false,
    },
  };
}
