import type { Formats } from "@/src/features/numbers/formats";
import { t } from "@/src/i18n";
import type { ClockTime, ReminderSettings } from "@/src/records/reminderSettings";

export type TimeOfDay = { hour: number; minute: number };

const DAY_MINUTES = 24 * 60;

function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** From the start, up to and including the end. An end before the start is the next morning. */
export function reminderTimes({ startTime, endTime, intervalMin }: ReminderSettings): TimeOfDay[] {
  const start = minutesOf(startTime);
  const windowMinutes = (minutesOf(endTime) - start + DAY_MINUTES) % DAY_MINUTES;
  return Array.from({ length: Math.floor(windowMinutes / intervalMin) + 1 }, (_, index) => {
    const minutes = (start + index * intervalMin) % DAY_MINUTES;
    return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
  });
}

export function formatClockTime(time: ClockTime, formats: Formats): string {
  return formats.time(new Date(2000, 0, 1, 0, minutesOf(time)));
}

/** `2 hours` or `1 h 30 min` */
export function formatInterval(intervalMin: number): string {
  const hours = Math.floor(intervalMin / 60);
  const minutes = intervalMin % 60;
  return minutes === 0
    ? t(hours === 1 ? "reminders.oneHour" : "reminders.hours", { hours })
    : t("reminders.hoursAndMinutes", { hours, minutes });
}
