import type { DayPlan } from "@/src/features/goals/dayPlan";
import { waterGoalParts } from "@/src/features/goals/waterGoal";
import type { Formats } from "@/src/features/numbers/formats";
import { t } from "@/src/i18n";

/** `2000 ml for your weight + 250 ml for 10,400 steps` */
export function explainWaterGoal(
  { goals, weightKg, steps, waterGoalMl }: DayPlan,
  formats: Formats,
): string {
  if (!goals.waterAuto) return t("waterGoalParts.manual");
  const ml = waterGoalParts({ weightKg, steps, activityLevel: goals.activityLevel });
  if (!ml) return t("waterGoalParts.noWeight");

  const volume = (amount: number): string => formats.amount(amount, formats.volume);
  const parts = (["weightMl", "activityMl", "stepsMl"] as const)
    .filter((part) => ml[part] > 0)
    .map((part) =>
      t(`waterGoalParts.${part}`, { amount: volume(ml[part]), steps: formats.figure(steps) }),
    )
    .join(" + ");

  const totalMl = ml.weightMl + ml.activityMl + ml.stepsMl;
  if (totalMl === waterGoalMl) return parts;
  const limit = totalMl < waterGoalMl ? "raised" : "capped";
  return t(`waterGoalParts.${limit}`, { parts, goal: volume(waterGoalMl) });
}
