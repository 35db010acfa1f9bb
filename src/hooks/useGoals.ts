import type { DayPlan } from "@/src/features/goals/dayPlan";
import { suggestTargets } from "@/src/features/goals/suggestTargets";
import type { Day } from "@/src/records/fields";
import { planTopics, readDayPlan } from "@/src/services/dayPlans";
import { changeGoals, type GoalChanges } from "@/src/services/goals";
import { useToday } from "./useDays";
import { useProfile } from "./useProfile";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export function useDayPlan(day: Day): DayPlan | undefined {
  return useStored(["dayPlan", day], planTopics, (sql) => readDayPlan(sql, day));
}

/** The calorie target that today's profile and weight give, if they say enough for one. */
export function useSuggestedKcal(): number | undefined {
  const today = useToday();
  const profile = useProfile();
  const weightKg = useDayPlan(today)?.weightKg;
  if (!profile?.birthYear || !profile.heightCm || !weightKg) return undefined;
  return suggestTargets({ ...profile, weightKg }, today).kcalTarget;
}

export function useChangeGoals(): (changes: GoalChanges) => Promise<void> {
  const { database } = useRuntime();
  return (changes) => database.write((tx) => changeGoals(tx, changes));
}
