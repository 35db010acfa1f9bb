import { z } from "zod";
import { daySchema, numberIn, recordFields, type Day } from "./fields";
import { limits } from "./limits";
import { activityLevels } from "./profile";

/** Onboarding's goals cover every day before the first change. */
export const firstGoalsKey = { id: "goals-first", startDate: "0001-01-01" } as const;

export function goalsKey(startDate: Day): { id: string; startDate: Day } {
  return { id: `goals-${startDate}`, startDate };
}

const macroTarget = numberIn(limits.macroTargetG).int();

/** Goals hold from their start date until the next record's, so a change never rewrites the past. */
export const goalsSchema = z.object({
  ...recordFields,
  startDate: daySchema,
  kcalTarget: numberIn(limits.kcalTarget).int(),
  proteinG: macroTarget,
  carbG: macroTarget,
  fatG: macroTarget,
  /** The goal while `waterAuto` is off. */
  waterMl: numberIn(limits.manualWaterMl).int(),
  waterAuto: z.boolean(),
  addBurnedKcal: z.boolean(),
  activityLevel: z.enum(activityLevels),
});
export type Goals = z.infer<typeof goalsSchema>;

/** The part of the goals that a person edits directly. */
export type Targets = Pick<
  Goals,
  "kcalTarget" | "proteinG" | "carbG" | "fatG" | "waterMl" | "waterAuto"
>;
