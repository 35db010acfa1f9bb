import { roundTo } from "@/src/features/numbers/arithmetic";

const KCAL_PER_STEP = 0.04;

/** The weight that `KCAL_PER_STEP` holds for. It also stands in for an unknown one. */
export const REFERENCE_KG = 70;

export function burnedKcal(steps: number, weightKg = REFERENCE_KG): number {
  return roundTo(steps * KCAL_PER_STEP * (weightKg / REFERENCE_KG));
}
