import { format } from "date-fns/format";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { daysBetween, startOf } from "./calendar";

const patterns = {
  short: "EEE d MMM",
  withYear: "d MMM yyyy",
  full: "EEEE d MMMM yyyy",
  weekday: "EEE",
  dayAndMonth: "d MMM",
  dayOfMonth: "d",
  month: "MMMM yyyy",
};

export function formatDay(day: Day, style: keyof typeof patterns): string {
  return format(startOf(day), patterns[style]);
}

/** "Today", "Yesterday", "Tomorrow" or a short date. */
export function nameDay(day: Day, today: Day): string {
  const offset = daysBetween(today, day);
  if (offset === 0) return t("days.today");
  if (offset === -1) return t("days.yesterday");
  if (offset === 1) return t("days.tomorrow");
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "short" : "withYear");
}

/** As `nameDay`, but "yesterday" without its capital. */
export function nameDayMidSentence(day: Day, today: Day): string {
  const name = nameDay(day, today);
  return Math.abs(daysBetween(today, day)) <= 1 ? name.toLowerCase() : name;
}
