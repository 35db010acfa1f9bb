import { z } from "zod";
import { figureField, nameField, optional, type FormModel } from "@/src/features/forms/fields";
import { perMacro } from "@/src/features/goals/macros";
import type { Formats } from "@/src/features/numbers/formats";
import { measures } from "@/src/features/numbers/measures";
import { daySchema } from "@/src/records/fields";
import { meals, type MealSlot, type TotalsEntry } from "@/src/records/foodEntry";
import { limits, maxLength } from "@/src/records/limits";
import type { MacroKey } from "@/src/records/nutrients";

type TotalsKey = "name" | "kcal" | MacroKey;

export type Totals = MealSlot & Pick<TotalsEntry, TotalsKey>;
export type TypedTotals = MealSlot & Record<TotalsKey, string>;

export function totalsForm(
  start: MealSlot & Partial<Totals>,
  formats: Formats,
): FormModel<TypedTotals, Totals> {
  return {
    schema: z.object({
      name: optional(nameField(maxLength.name)),
      kcal: figureField(
        { measure: measures.kcal, range: limits.entryKcal, initial: start.kcal },
        formats,
      ),
      ...perMacro((key) =>
        optional(
          figureField(
            { measure: measures.g, range: limits.entryGrams, initial: start[key] },
            formats,
          ),
        ),
      ),
      meal: z.enum(meals),
      date: daySchema,
    }),
    initial: {
      name: start.name ?? "",
      kcal: formats.figure(start.kcal),
      ...perMacro((key) => formats.figure(start[key], measures.g)),
      meal: start.meal,
      date: start.date,
    },
  };
}
