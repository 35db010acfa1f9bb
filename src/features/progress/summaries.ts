import { formatDay } from "@/src/features/days/dayNames";
import type { Formats } from "@/src/features/numbers/formats";
import { measures, type Measure } from "@/src/features/numbers/measures";
import { describeChange } from "@/src/features/weight/describeChange";
import { t } from "@/src/i18n";
import { averageOf, type IntakeKey, type ProgressDay } from "./progressDays";

const wholeGrams: Measure = { ...measures.g, shownDecimals: 0 };

export function measureOf(key: IntakeKey, formats: Formats): Measure {
  if (key === "waterMl") return formats.volume;
  return key === "kcal" ? measures.kcal : wholeGrams;
}

export function nameOf(key: IntakeKey): string {
  return key === "waterMl" ? t("water.title") : t(`nutrients.${key}`);
}

export function describeAverage(days: ProgressDay[], key: IntakeKey, formats: Formats): string {
  const average = averageOf(days, key);
  if (!average) return t("progress.noAverageSummary", { name: nameOf(key) });
  return t("progress.averageSummary", {
    name: nameOf(key),
    amount: formats.amount(average.value, measureOf(key, formats)),
    count: average.dayCount,
  });
}

/** What a series of bars shows at a glance, in words. */
export function describeBars(days: ProgressDay[], key: IntakeKey, formats: Formats): string {
  const totals = days.flatMap((day) => day[key] ?? []);
  if (totals.length === 0) return t("progress.noBarsSummary", { name: nameOf(key) });
  const measure = measureOf(key, formats);
  return t("progress.barsSummary", {
    name: nameOf(key),
    logged: totals.length,
    days: days.length,
    lowest: formats.amount(Math.min(...totals), measure),
    highest: formats.amount(Math.max(...totals), measure),
  });
}

export function describeTrend(days: ProgressDay[], formats: Formats): string {
  const [first, ...later] = days.filter(({ trendKg }) => trendKg !== undefined);
  const last = later.at(-1);
  if (!first?.trendKg || !last?.trendKg) return t("progress.noTrend");
  return t("progress.trendChange", {
    change: describeChange(first.trendKg, last.trendKg, formats),
    from: formatDay(first.day, "dayAndMonth"),
    to: formatDay(last.day, "dayAndMonth"),
  });
}
