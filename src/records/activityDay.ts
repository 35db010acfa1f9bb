import { z } from "zod";
import { daySchema, numberIn, recordFields, type Day } from "./fields";
import { limits } from "./limits";

/** There is one step count a date. */
export function activityKey(date: Day): { id: string; date: Day } {
  return { id: `activity-${date}`, date };
}

export const activityDaySchema = z.object({
  ...recordFields,
  date: daySchema,
  steps: numberIn(limits.steps).int(),
  kcalBurned: z.number().nonnegative(),
});
export type ActivityDay = z.infer<typeof activityDaySchema>;
