import { daysBetween, shiftDay } from "@/src/features/days/calendar";
import { fitLine } from "@/src/features/progress/statistics";
import type { Day } from "@/src/records/fields";
import type { WeighIn } from "./weightForm";

/** A weight's pull on the trend fades to nothing over this many days, before and after. */
export const TREND_REACH_DAYS = 14;

/**
 * The smoothed weight on each day from the first weigh-in to the last. Each is read off a line
 * through the days around it, which, unlike a moving average, does not lag behind a steady change.
 */
export function weightTrend(weighIns: WeighIn[]): Record<Day, number> {
  const [first] = weighIns;
  if (!first) return {};
  const points = dailyWeights(weighIns).map((y, x) => ({ x, y }));
  return Object.fromEntries(
    points.map(({ x }) => {
      const nearby = points.slice(Math.max(x - TREND_REACH_DAYS, 0), x + TREND_REACH_DAYS);
      const line = fitLine(nearby, (point) => TREND_REACH_DAYS - Math.abs(point.x - x));
      return [shiftDay(first.date, x), line.at(x)];
    }),
  );
}

/** Fills the days between weigh-ins in equal steps. */
function dailyWeights(weighIns: WeighIn[]): number[] {
  return weighIns.flatMap(({ date, kg }, index) => {
    const next = weighIns[index + 1];
    if (!next) return [kg];
    const length = daysBetween(date, next.date);
    return Array.from({ length }, (_, day) => kg + ((next.kg - kg) * day) / length);
  });
}
