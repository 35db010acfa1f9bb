import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Targets } from "@/src/records/goals";
import type { NutrientKey } from "@/src/records/nutrients";
import { kcalPerGram } from "./macros";

const FIBRE_G_PER_1000_KCAL = 14;
const SUGAR_G_PER_1000_KCAL = 45;
const SAT_FAT_SHARE_OF_KCAL = 0.1;
const SODIUM_MG = 2300;

/** The person's own targets, with reference amounts for the nutrients that they set none for. */
export function nutrientTargets({
  kcalTarget,
  proteinG,
  carbG,
  fatG,
}: Targets): Record<NutrientKey, number> {
  return {
    kcal: kcalTarget,
    proteinG,
    carbG,
    fatG,
    fibreG: roundTo((kcalTarget / 1000) * FIBRE_G_PER_1000_KCAL),
    sugarG: roundTo((kcalTarget / 1000) * SUGAR_G_PER_1000_KCAL),
    satFatG: roundTo((kcalTarget * SAT_FAT_SHARE_OF_KCAL) / kcalPerGram.fatG),
    sodiumMg: SODIUM_MG,
  };
}
