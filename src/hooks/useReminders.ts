import { useEffect, useState } from "react";
import { planReminders, type ReminderNeeds } from "@/src/features/reminders/planReminders";
import type { ReminderSettings } from "@/src/records/reminderSettings";
import { changeReminders, readReminderNeeds, reminderTopics } from "@/src/services/reminders";
import { useReminderStore, type ScheduleStatus } from "@/src/stores/reminderStore";
import { useToday } from "./useDays";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export type Reminders = ScheduleStatus & {
  needs: ReminderNeeds;
  /** They were asked for, and the phone permits them. */
  on: boolean;
};

const MINUTE_MS = 60_000;

export function useReminders(): Reminders | undefined {
  const today = useToday();
  const { scheduled, problem } = useReminderStore();
  const needs = useStored(["reminderNeeds", today], reminderTopics, (sql) =>
    readReminderNeeds(sql, today),
  );
  return needs && { needs, scheduled, problem, on: needs.settings.enabled && problem !== "denied" };
}

export function useChangeReminders(): (changes: Partial<ReminderSettings>) => Promise<void> {
  const { database, device } = useRuntime();
  return async (changes) => {
    if (changes.enabled) await device.notifications.askPermission();
    await database.write((tx) => changeReminders(tx, changes));
  };
}

export function useNextReminder(needs: ReminderNeeds): Date | undefined {
  const { clock } = useRuntime().device;
  const [now, setNow] = useState(() => clock.now());

  useOnReturn(() => setNow(clock.now()));

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.now()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);

  return planReminders(needs, now)[0]?.firstAt;
}
