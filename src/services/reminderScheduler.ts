import { Mutex } from "async-mutex";
import { dayOf } from "@/src/features/days/calendar";
import {
  planReminders,
  type PlannedReminder,
  type ReminderNeeds,
} from "@/src/features/reminders/planReminders";
import { t } from "@/src/i18n";
import type { Device } from "@/src/ports/device";
import type { Reminder } from "@/src/ports/notifications";
import type { Database } from "@/src/storage/database";
import { useReminderStore } from "@/src/stores/reminderStore";
import { readReminderNeeds, reminderTopics } from "./reminders";

export type ReminderScheduler = {
  /** Keeps the schedule in step with the diary, until the function that it returns is called. */
  follow: () => () => void;
  /** For what the diary cannot tell of: a new time zone, or a change of permission. */
  rebuild: () => Promise<void>;
};

export function createReminderScheduler(
  database: Database,
  { clock, notifications }: Pick<Device, "clock" | "notifications">,
): ReminderScheduler {
  const mutex = new Mutex();
  /** What the pending reminders were planned from, as JSON. */
  let applied: string | undefined;

  async function apply(needs: ReminderNeeds | null): Promise<void> {
    await notifications.schedule(needs ? planReminders(needs, clock.now()).map(toReminder) : []);
    if (!needs || needs.silentDay) await notifications.dismissDelivered();
    applied = JSON.stringify(needs);
  }

  function update({ always }: { always: boolean }): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const wanted = await database.read((sql) => readReminderNeeds(sql, dayOf(clock.now())));
        const { enabled } = wanted.settings;
        const scheduled = enabled && (await notifications.isPermitted());
        const needs = scheduled ? wanted : null;
        if (always || JSON.stringify(needs) !== applied) await apply(needs);
        useReminderStore.setState({ scheduled, problem: enabled && !scheduled ? "denied" : null });
      } catch {
        applied = undefined;
        useReminderStore.setState({ scheduled: false, problem: "failed" });
      }
    });
  }

  return {
    follow: () =>
      database.onChange((changed) => {
        if (reminderTopics.some((topic) => changed.has(topic))) void update({ always: false });
      }),
    rebuild: () => update({ always: true }),
  };
}

function toReminder({ trigger, firstAt }: PlannedReminder): Reminder {
  const body = t(`reminders.notification.${partOfDay(firstAt.getHours())}`);
  return { title: t("reminders.notification.title"), body, trigger };
}

function partOfDay(hour: number): "morning" | "afternoon" | "late" {
  if (hour < 5 || hour >= 18) return "late";
  return hour < 12 ? "morning" : "afternoon";
}
