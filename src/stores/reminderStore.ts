import { create } from "zustand";

export type ScheduleStatus = {
  scheduled: boolean;
  /** Why reminders that were asked for are not coming. */
  problem: "denied" | "failed" | null;
};

export const useReminderStore = create<ScheduleStatus>(() => ({ scheduled: false, problem: null }));
