import type { ContainerKind } from "@/src/records/waterEntry";

/** iOS keeps no more than this. A repeating trigger counts once. */
export const MAX_PENDING = 64;

/** Repeating triggers follow the local clock and have no start date. Weekday 0 is Sunday. */
export type Trigger =
  | { repeats: "daily"; hour: number; minute: number }
  | { repeats: "weekly"; weekday: number; hour: number; minute: number }
  | { repeats: "never"; timestamp: number };

export type Reminder = { title: string; body: string; trigger: Trigger };

export type ReminderResponse = {
  /** Names one showing of one reminder. A phone may report the same response twice. */
  deliveryId: string;
  /** The button that was tapped. It is missing when the reminder itself was. */
  container?: ContainerKind;
};

export type NotificationsPort = {
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** Replaces whatever is pending. Calls must not overlap. */
  schedule(reminders: Reminder[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports the response that launched the app. Returns the function that stops listening. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
};
