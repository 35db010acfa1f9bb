import type { Day } from "@/src/records/fields";
import type { MacroKey } from "@/src/records/nutrients";
import { mean } from "./statistics";

export const LONGEST_RANGE = 90;

/** In days, ending today. */
export const ranges = [7, 30, LONGEST_RANGE] as const;

export type IntakeKey = "kcal" | MacroKey | "waterMl";

/** What the charts are drawn from. A figure that was not logged is missing, not zero. */
export type ProgressDay = Partial<Record<IntakeKey, number>> & {
  day: Day;
  budgetKcal: number;
  waterGoalMl: number;
  /** Totals that fall short, because some of the day's entries have no figure for them. */
  lacking: IntakeKey[];
  weightKg?: number;
  trendKg?: number;
};

export type Average = { value: number; dayCount: number };

/** The totals that can be relied on. The last day is today, which is unfinished. */
export function completeTotals(days: ProgressDay[], key: IntakeKey): number[] {
  return days
    .slice(0, -1)
    .filter(({ lacking }) => !lacking.includes(key))
    .flatMap((day) => day[key] ?? []);
}

export function averageOf(days: ProgressDay[], key: IntakeKey): Average | undefined {
  const totals = completeTotals(days, key);
  return totals.length > 0 ? { value: mean(totals), dayCount: totals.length } : undefined;
}
