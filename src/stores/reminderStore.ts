import { create } from "zustand";

/** Why reminders that were asked for are not coming. */
export type ReminderProblem = "denied" | "failed";

export const useReminderStore = create<{ problem: ReminderProblem | null }>(() => ({
  problem: null,
}));
