import type { Clock } from "@/src/ports/clock";

export type NotificationsStandIn = { switches: Record<string, never> };

export function createNotificationsStandIn(clock: Clock): NotificationsStandIn {
  return { switches: {} };
}
