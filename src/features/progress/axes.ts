import { formatDay } from "@/src/features/days/dayNames";
import type { Measure } from "@/src/features/numbers/measures";
import type { Day } from "@/src/records/fields";
import { limits, type Range } from "@/src/records/limits";
import type { ProgressDay } from "./progressDays";

const MOST_STEPS = 5;
/** Room above and below the weights, so that a few hundred grams do not fill the chart. */
const WEIGHT_MARGIN_KG = 0.4;
const WEEK_DAYS = 7;
/** The points that a label such as "Wed" or "24 Dec" needs at the ordinary text size. */
const WEEKDAY_WIDTH = 28;
const DATE_WIDTH = 48;

export type ValueAxis = Range & { ticks: number[] };

/** An axis in round steps that covers a range. Its ticks run from the top down. */
export function valueAxis({ min, max }: Range): ValueAxis {
  const smallestStep = (max - min) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(smallestStep));
  const factors = power >= 10 ? [1, 2, 2.5, 5] : [1, 2, 5];
  const step = power * (factors.find((factor) => factor * power >= smallestStep) ?? 10);
  const bottom = Math.floor(min / step);
  const top = Math.ceil(max / step);
  return {
    min: bottom * step,
    max: top * step,
    ticks: Array.from({ length: top - bottom + 1 }, (_, index) => (top - index) * step),
  };
}

/** What the weight chart has to cover, in the unit shown. */
export function weightRange(days: ProgressDay[], { size }: Measure): Range {
  const weights = days
    .flatMap(({ weightKg, trendKg }) => [weightKg, trendKg])
    .filter((kg) => kg !== undefined);
  if (weights.length === 0) return limits.weightKg;
  return {
    min: (Math.min(...weights) - WEIGHT_MARGIN_KG) / size,
    max: (Math.max(...weights) + WEIGHT_MARGIN_KG) / size,
  };
}

export type DayLabel = { index: number; text: string };

/** As many labels as fit, counted back from the last day: weekdays, or dates whole weeks apart. */
export function dayLabels(days: Day[], dayWidth: number): DayLabel[] {
  const isWeek = days.length <= WEEK_DAYS;
  const daysPerLabel = Math.ceil((isWeek ? WEEKDAY_WIDTH : DATE_WIDTH) / dayWidth);
  const stride = isWeek ? daysPerLabel : Math.ceil(daysPerLabel / WEEK_DAYS) * WEEK_DAYS;
  const firstClearOfEdge = Math.floor(daysPerLabel / 3);
  return days.flatMap((day, index) =>
    index >= firstClearOfEdge && (days.length - 1 - index) % stride === 0
      ? [{ index, text: formatDay(day, isWeek ? "weekday" : "dayAndMonth") }]
      : [],
  );
}
