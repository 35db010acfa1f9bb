import { z } from "zod";
import { numberIn } from "./fields";
import { limits } from "./limits";
import type { PhoneSetting } from "./phoneSetting";

/** `HH:mm` on the local clock. */
export const clockTimeSchema = z.iso.time({ precision: -1 });
export type ClockTime = z.infer<typeof clockTimeSchema>;

const reminderSettingsSchema = z.object({
  /** What the person asked for. Reminders come only while the phone permits them too. */
  enabled: z.boolean(),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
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
