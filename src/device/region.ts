import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { Region } from "@/src/ports/region";

export function readRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    language: locale.languageCode ?? "en",
    separators: {
      decimal: locale.decimalSeparator ?? ".",
      group: locale.digitGroupingSeparator ?? ",",
    },
    units: locale.measurementSystem === "us" ? "imperial" : "metric",
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
