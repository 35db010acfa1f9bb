import { clamp, roundTo } from "@/src/features/numbers/arithmetic";
import { limits } from "@/src/records/limits";
import type { ActivityLevel, GoalType, Sex } from "@/src/records/profile";

const DEFAULT_KCAL = 2000;

/** Mifflin–St Jeor's last term. Unspecified is the mean of the other two. */
const sexOffsets: Record<Sex, number> = { female: -161, male: 5, unspecified: -78 };

const activityFactors: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};

const goalOffsets: Record<GoalType, number> = { lose: -500, maintain: 0, gain: 300 };

export type CalorieInputs = {
  sex?: Sex;
  age?: number;
  heightCm?: number;
  weightKg?: number;
  activityLevel?: ActivityLevel;
  goalType?: GoalType;
};

export function calorieTarget({
  sex = "unspecified",
  age,
  heightCm,
  weightKg,
  activityLevel = "sedentary",
  goalType = "maintain",
}: CalorieInputs): number {
  if (age === undefined || heightCm === undefined || weightKg === undefined) return DEFAULT_KCAL;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + sexOffsets[sex];
  const kcal = restingKcal * activityFactors[activityLevel] + goalOffsets[goalType];
  return clamp(roundTo(kcal), limits.kcalTarget);
}
