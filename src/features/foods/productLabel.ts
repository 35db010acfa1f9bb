import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Per100 } from "@/src/records/nutrients";
import { KJ_PER_KCAL, SODIUM_MG_PER_SALT_G } from "./labelUnits";
import { numberOf, type Fields } from "./productFields";

/** A product's figures for 100 g or ml as sold. Those beside `per100` serve to check it. */
export type ProductLabel = {
  per100: Partial<Per100>;
  kcalByKj?: number;
  sodiumMgBySalt?: number;
  alcoholPercent?: number;
  polyolsG?: number;
  hasPreparedFigures: boolean;
};

export function readLabel(nutriments: Fields, servingSize: number | undefined): ProductLabel {
  function figure(name: string, factor = 1, decimals = 3): number | undefined {
    const per100 = numberOf(nutriments[`${name}_100g`]);
    if (per100 !== undefined) return roundTo(per100 * factor, decimals);
    const perServing = numberOf(nutriments[`${name}_serving`]);
    if (perServing === undefined || servingSize === undefined) return undefined;
    return roundTo(((perServing * 100) / servingSize) * factor, decimals);
  }

  const kcalByKj = figure("energy-kj", 1 / KJ_PER_KCAL, 0) ?? figure("energy", 1 / KJ_PER_KCAL, 0);
  // Where a label has no kJ, the provider estimates them. That is no evidence against its kcal.
  const kjIsEstimate = nutriments["energy-kj_modifier"] === "~";
  const sodiumMgBySalt = figure("salt", SODIUM_MG_PER_SALT_G);
  return {
    per100: {
      kcal: figure("energy-kcal") ?? kcalByKj,
      proteinG: figure("proteins"),
      carbG: figure("carbohydrates") ?? figure("carbohydrates-total"),
      fatG: figure("fat"),
      fibreG: figure("fiber"),
      sugarG: figure("sugars"),
      satFatG: figure("saturated-fat"),
      sodiumMg: figure("sodium", 1000) ?? sodiumMgBySalt,
    },
    kcalByKj: kjIsEstimate ? undefined : kcalByKj,
    sodiumMgBySalt,
    // A percentage by volume, so the same for any serving.
    alcoholPercent: numberOf(nutriments.alcohol_100g ?? nutriments.alcohol_serving),
    polyolsG: figure("polyols"),
    hasPreparedFigures: Object.keys(nutriments).some((name) => name.includes("_prepared")),
  };
}
