import { dayOf } from "@/src/features/days/calendar";
import { MAX_PENDING, type Trigger } from "@/src/ports/notifications";
import type { Day } from "@/src/records/fields";
import type { ReminderSettings } from "@/src/records/reminderSettings";
import { reminderTimes, type TimeOfDay } from "./reminderTimes";

export type ReminderNeeds = {
  settings: ReminderSettings;
  /** A day that needs no more reminders. */
  silentDay: Day | null;
};

export type PlannedReminder = { trigger: Trigger; firstAt: Date };

const DAYS_AHEAD = 70;

/** The triggers to have pending, soonest first. If there are too many, the furthest are left out. */
export function planReminders(
  { settings, silentDay }: ReminderNeeds,
  now: Date,
): PlannedReminder[] {
  return reminderTimes(settings)
    .flatMap((time) => planTime(time, silentDay, now))
    .sort((a, b) => a.firstAt.getTime() - b.firstAt.getTime())
    .slice(0, MAX_PENDING);
}

/**
 * A repeating trigger lasts however long the app stays shut, but cannot skip a day. So a time with
 * a day to skip repeats weekly on the other weekdays, and has single dates on that one.
 */
function planTime(time: TimeOfDay, silentDay: Day | null, now: Date): PlannedReminder[] {
  const moments = comingMoments(time, now);
  const skipped = moments.filter((moment) => dayOf(moment) === silentDay || isMoved(moment, time));
  if (skipped.length === 0) {
    return moments
      .slice(0, 1)
      .map((firstAt) => ({ firstAt, trigger: { repeats: "daily", ...time } }));
  }

  const canRepeat = (moment: Date): boolean =>
    skipped.every((skip) => skip.getDay() !== moment.getDay());
  const weekly = moments.slice(0, 7).filter(canRepeat);
  const dated = moments.filter((moment) => !canRepeat(moment) && !skipped.includes(moment));
  return [
    ...weekly.map<PlannedReminder>((firstAt) => ({
      firstAt,
      trigger: { repeats: "weekly", weekday: firstAt.getDay(), ...time },
    })),
    ...dated.map<PlannedReminder>((firstAt) => ({
      firstAt,
      trigger: { repeats: "never", timestamp: firstAt.getTime() },
    })),
  ];
}

function comingMoments({ hour, minute }: TimeOfDay, now: Date): Date[] {
  return Array.from(
    { length: DAYS_AHEAD },
    (_, days) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, hour, minute),
  ).filter((moment) => moment > now);
}

/** A time that the clocks jump over comes late: past the window's end, or on top of the next. */
function isMoved(moment: Date, { hour, minute }: TimeOfDay): boolean {
  return moment.getHours() !== hour || moment.getMinutes() !== minute;
}
