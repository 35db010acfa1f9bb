import { z } from "zod";
import { numberIn, recordFields } from "./fields";
import { limits } from "./limits";

export const sexes = ["female", "male", "unspecified"] as const;
export const activityLevels = ["sedentary", "light", "moderate", "active"] as const;
export const goalTypes = ["lose", "maintain", "gain"] as const;
export const unitSystems = ["metric", "imperial"] as const;

export type Sex = (typeof sexes)[number];
export type ActivityLevel = (typeof activityLevels)[number];
export type GoalType = (typeof goalTypes)[number];
export type UnitSystem = (typeof unitSystems)[number];

export const PROFILE_ID = "profile";

export const profileSchema = z.object({
  ...recordFields,
  id: z.literal(PROFILE_ID),
  sex: z.enum(sexes),
  birthYear: z.int().positive().optional(),
  heightCm: numberIn(limits.heightCm).optional(),
  activityLevel: z.enum(activityLevels),
  goalType: z.enum(goalTypes),
  units: z.enum(unitSystems),
});
export type Profile = z.infer<typeof profileSchema>;
