import type { NotificationsPort } from "@/src/ports/notifications";

export const notifications: NotificationsPort = {};
