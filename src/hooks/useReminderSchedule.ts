import { useEffect, useState } from "react";
import { createReminderScheduler } from "@/src/services/reminderScheduler";
import { useToday } from "./useDays";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";

/** Keeps the phone's pending reminders right for as long as the app runs. */
export function useReminderSchedule(): void {
  const { database, device } = useRuntime();
  const [scheduler] = useState(() => createReminderScheduler(database, device));
  const today = useToday();

  useEffect(() => scheduler.follow(), [scheduler]);
  useEffect(() => void scheduler.rebuild(), [scheduler, today]);
  useOnReturn(() => void scheduler.rebuild());
}
