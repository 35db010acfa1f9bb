import { clamp, roundTo } from "@/src/features/numbers/arithmetic";
import { limits } from "@/src/records/limits";
import type { ActivityLevel } from "@/src/records/profile";

const DEFAULT_ML = 2000;
const ML_PER_KG = 33;
const ACTIVE_ML = 500;
const STEP_BLOCK = 5000;
const ML_PER_STEP_BLOCK = 250;
const ROUNDING_ML = 50;

export type WaterInputs = { weightKg?: number; activityLevel?: ActivityLevel; steps?: number };

export type WaterGoalParts = { weightMl: number; activityMl: number; stepsMl: number };

/** What the automatic goal is made of, before its limits. Without a weight it has no parts. */
export function waterGoalParts({
  weightKg,
  activityLevel,
  steps = 0,
}: WaterInputs): WaterGoalParts | null {
  if (weightKg === undefined) return null;
  const blocksAboveFirst = Math.max(Math.floor(steps / STEP_BLOCK) - 1, 0);
  return {
    // The other parts are multiples of 50 already, so rounding this one rounds the total.
    weightMl: roundTo((weightKg * ML_PER_KG) / ROUNDING_ML) * ROUNDING_ML,
    activityMl: activityLevel === "active" ? ACTIVE_ML : 0,
    stepsMl: blocksAboveFirst * ML_PER_STEP_BLOCK,
  };
}

export function autoWaterGoal(inputs: WaterInputs): number {
  const parts = waterGoalParts(inputs);
  if (!parts) return DEFAULT_ML;
  return clamp(parts.weightMl + parts.activityMl + parts.stepsMl, limits.autoWaterMl);
}
