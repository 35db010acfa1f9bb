export type NotificationsPort = object;
