import { roundTo, wholePercents } from "@/src/features/numbers/arithmetic";
import type { MacroKey } from "@/src/records/nutrients";

/** A number for each macro: grams or percent, as its name says. */
export type Macros = Record<MacroKey, number>;

export const kcalPerGram: Macros = { proteinG: 4, carbG: 4, fatG: 9 };

export const defaultPercents: Macros = { proteinG: 25, carbG: 50, fatG: 25 };

export function perMacro<Value>(valueOf: (key: MacroKey) => Value): Record<MacroKey, Value> {
  return { proteinG: valueOf("proteinG"), carbG: valueOf("carbG"), fatG: valueOf("fatG") };
}

export function macroGrams(kcal: number, percents: Macros): Macros {
  return perMacro((key) => roundTo((kcal * percents[key]) / 100 / kcalPerGram[key]));
}

/** Each macro's share of the energy that the three give together, in whole percent. */
export function macroPercents(grams: Partial<Macros>): Macros {
  const kcal = perMacro((key) => (grams[key] ?? 0) * kcalPerGram[key]);
  const [proteinG = 0, carbG = 0, fatG = 0] = wholePercents([kcal.proteinG, kcal.carbG, kcal.fatG]);
  return { proteinG, carbG, fatG };
}
