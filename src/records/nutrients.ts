import { z } from "zod";
import { numberIn } from "./fields";
import { limits } from "./limits";

export const macroKeys = ["proteinG", "carbG", "fatG"] as const;
export const detailKeys = ["fibreG", "sugarG", "satFatG", "sodiumMg"] as const;
export const nutrientKeys = ["kcal", ...macroKeys, ...detailKeys] as const;

export type MacroKey = (typeof macroKeys)[number];
export type NutrientKey = (typeof nutrientKeys)[number];

const gramsPer100 = numberIn(limits.gramsPer100);

/** Nutrients in 100 g or 100 ml. A missing one is unknown, not zero. */
export const per100Schema = z.object({
  kcal: numberIn(limits.kcalPer100),
  proteinG: gramsPer100,
  carbG: gramsPer100,
  fatG: gramsPer100,
  fibreG: gramsPer100.optional(),
  sugarG: gramsPer100.optional(),
  satFatG: gramsPer100.optional(),
  sodiumMg: numberIn(limits.sodiumPer100).optional(),
});
export type Per100 = z.infer<typeof per100Schema>;

const entryGrams = numberIn(limits.entryGrams).optional();

/** Nutrients of something eaten. Only the energy is always known. */
export const nutrientsSchema = z.object({
  kcal: numberIn(limits.entryKcal),
  proteinG: entryGrams,
  carbG: entryGrams,
  fatG: entryGrams,
  fibreG: entryGrams,
  sugarG: entryGrams,
  satFatG: entryGrams,
  sodiumMg: numberIn(limits.entrySodium).optional(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
