import type { Day, Draft } from "@/src/records/fields";
import { firstGoalsKey, type Goals, type Targets } from "@/src/records/goals";
import type { Profile } from "@/src/records/profile";
import { calorieTarget, type CalorieInputs } from "./calorieTarget";
import { defaultPercents, macroGrams } from "./macros";
import { autoWaterGoal } from "./waterGoal";

/** What a person tells Brimful about themselves. */
export type Person = Pick<
  Profile,
  "sex" | "birthYear" | "heightCm" | "activityLevel" | "goalType"
> & { weightKg?: number };

export const unknownPerson: Person = {
  sex: "unspecified",
  activityLevel: "sedentary",
  goalType: "maintain",
};

function targetsFor(inputs: CalorieInputs): Targets {
  const kcalTarget = calorieTarget(inputs);
  return {
    kcalTarget,
    ...macroGrams(kcalTarget, defaultPercents),
    waterMl: autoWaterGoal(inputs),
    waterAuto: true,
  };
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function suggestTargets(person: Person, today: Day): Targets {
  const age = person.birthYear === undefined ? undefined : yearOf(today) - person.birthYear;
  return targetsFor({ ...person, age });
}

/** The goals of someone who skipped every question. */
export const defaultGoals: Draft<Goals> = {
  ...firstGoalsKey,
  ...targetsFor(unknownPerson),
  addBurnedKcal: true,
  activityLevel: unknownPerson.activityLevel,
};
