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
import { reminderSettings } from "@/src/records/reminderSettings";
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
  let appliedNeeds: string | undefined;

  async function apply(needs: ReminderNeeds): Promise<void> {
    const { enabled } = needs.settings;
    const on = enabled && (await notifications.isPermitted());
    await notifications.schedule(on ? planReminders(needs, clock.now()).map(toReminder) : []);
    if (!on || needs.silentDay) await notifications.dismissDelivered();
    useReminderStore.setState({ problem: enabled && !on ? "denied" : null });
  }

  function update({ always }: { always: boolean }): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const needs = await database.read((sql) => readReminderNeeds(sql, dayOf(clock.now())));
        if (always || JSON.stringify(needs) !== appliedNeeds) await apply(needs);
        appliedNeeds = JSON.stringify(needs);
      } catch {
        appliedNeeds = undefined;
        useReminderStore.setState({ problem: "failed" });
      }
    });
  }

  return {
    follow: () =>
      database.onChange((changed) => {
        if (reminderTopics.some((topic) => changed.has(topic))) {
          // Asking for permission again ends in saving the same settings.
          void update({ always: changed.has(reminderSettings.key) });
        }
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
