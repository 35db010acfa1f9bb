import type { ActivityDay } from "@/src/records/activityDay";
import type { Day, Draft } from "@/src/records/fields";
import type { Goals } from "@/src/records/goals";
import type { WeightEntry } from "@/src/records/weightEntry";
import { defaultGoals } from "./suggestTargets";
import { autoWaterGoal } from "./waterGoal";

/** What a day is measured against. */
export type DayPlan = {
  day: Day;
  goals: Draft<Goals>;
  /** The latest weight on or before the day. */
  weightKg: number | undefined;
  steps: number;
  burnedKcal: number;
  /** The target, plus what was burned if that counts. What remains is this less what was eaten. */
  budgetKcal: number;
  waterGoalMl: number;
};

export type DayProgress = { day: Day; eatenKcal: number; budgetKcal: number };

/** Each list is oldest first. */
export type GoalHistory = { goals: Goals[]; weights: WeightEntry[]; activity: ActivityDay[] };

export function planDay(day: Day, history: GoalHistory): DayPlan {
  const goals = history.goals.filter(({ startDate }) => startDate <= day).at(-1) ?? defaultGoals;
  const weightKg = history.weights.filter(({ date }) => date <= day).at(-1)?.kg;
  const activity = history.activity.find(({ date }) => date === day);
  const steps = activity?.steps ?? 0;
  const burnedKcal = Math.round(activity?.kcalBurned ?? 0);
  return {
    day,
    goals,
    weightKg,
    steps,
    burnedKcal,
    budgetKcal: goals.kcalTarget + (goals.addBurnedKcal ? burnedKcal : 0),
    waterGoalMl: goals.waterAuto
      ? autoWaterGoal({ weightKg, activityLevel: goals.activityLevel, steps })
      : goals.waterMl,
  };
}
