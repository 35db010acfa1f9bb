import { z } from "zod";
import { daySchema, type Day } from "./fields";
import type { PhoneSetting } from "./phoneSetting";

/** The day on which movement detection was turned on, or null while it is off. */
export const countingSince: PhoneSetting<Day | null> = {
  key: "phone.countingStepsSince",
  schema: daySchema.nullable(),
  initial: null,
};

const dayStepsSchema = z.object({ day: daySchema, steps: z.int().nonnegative() });
export type DaySteps = z.infer<typeof dayStepsSchema>;

/** What this phone has counted live. The day's record may hold another phone's count instead. */
export const liveTally: PhoneSetting<DaySteps | null> = {
  key: "phone.liveSteps",
  schema: dayStepsSchema.nullable(),
  initial: null,
};
