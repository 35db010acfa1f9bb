import { addDays } from "date-fns/addDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import type { Day, DaySpan } from "@/src/records/fields";

const DAY_MS = 86_400_000;

/** The local calendar date at a moment. Nothing else decides which day an entry belongs to. */
export function dayOf(moment: Date): Day {
  return lightFormat(moment, "yyyy-MM-dd");
}

/** The local midnight that begins a day. */
export function startOf(day: Day): Date {
  return parseISO(day);
}

/** Days are counted in UTC, where each has 24 hours. */
export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysIn({ from, to }: DaySpan): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
}

export function oneDay(day: Day): DaySpan {
  return { from: day, to: day };
}

/** `firstWeekday` counts from Sunday as 0. */
export function weekOf(day: Day, firstWeekday: number): DaySpan {
  const from = shiftDay(day, -((new Date(day).getUTCDay() - firstWeekday + 7) % 7));
  return { from, to: shiftDay(from, 6) };
}

export function monthOf(day: Day): DaySpan {
  return { from: `${day.slice(0, 7)}-01`, to: dayOf(endOfMonth(startOf(day))) };
}

export function msUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}
