import { z } from "zod";
import { daySchema, numberIn, recordFields, type Day } from "./fields";
import { limits } from "./limits";

/** There is one weight a date. */
export function weightKey(date: Day): { id: string; date: Day } {
  return { id: `weight-${date}`, date };
}

export const weightEntrySchema = z.object({
  ...recordFields,
  date: daySchema,
  kg: numberIn(limits.weightKg),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;
