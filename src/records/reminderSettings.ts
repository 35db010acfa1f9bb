import { z } from "zod";
import { numberIn } from "./fields";
import { limits } from "./limits";
import type { PhoneSetting } from "./phoneSetting";

/** `HH:mm` on the local clock. */
const clockTime = z.iso.time({ precision: -1 });

const reminderSettingsSchema = z.object({
  enabled: z.boolean(),
  startTime: clockTime,
  endTime: clockTime,
  intervalMin: numberIn(limits.reminderIntervalMin).int(),
  skipIfDone: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const reminderSettings: PhoneSetting<ReminderSettings> = {
  key: "phone.reminders",
  schema: reminderSettingsSchema,
  initial: {
    enabled: false,
    startTime: "09:00",
    endTime: "21:00",
    intervalMin: 120,
    skipIfDone: true,
  },
};
