import { lightFormat } from "date-fns/lightFormat";
import { dayOf } from "@/src/features/days/calendar";

/** The default schedule: 09:00 to 21:00, every 120 minutes. */
export const wholeDay = ["09:00", "11:00", "13:00", "15:00", "17:00", "19:00", "21:00"];

/** The local times at which the stand-in fired on a day. */
export function firedOn(notifications, day) {
  return notifications.delivered
    .filter(({ at }) => dayOf(at) === day)
    .map(({ at }) => lightFormat(at, "HH:mm"));
}
