import type { ReactNode } from "react";
import { toShown } from "@/src/features/numbers/measures";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { describeBars, measureOf, nameOf } from "@/src/features/progress/summaries";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import ChartCard from "./ChartCard";
import type { Reading } from "./ChartLegend";
import DayBars from "./DayBars";
import GoalColumns from "./GoalColumns";
import { useBarPlot } from "./usePlot";

type Props = { of: keyof typeof series; days: ProgressDay[]; onOpen: (day: ProgressDay) => void };

const series = {
  kcal: { goalKey: "budgetKcal", color: "accent" },
  waterMl: { goalKey: "waterGoalMl", color: "water" },
} as const;

/** Keeps a round goal off the top edge, where its mark would be cut in half. */
const HEADROOM = 1.02;

/** A bar for each day, against that day's own goal. */
export default function GoalChart({ of: key, days, onOpen }: Props): ReactNode {
  const formats = useFormats();
  const { goalKey, color } = series[key];
  const measure = measureOf(key, formats);
  const heights = days.map((day) => toShown(day[key] ?? 0, measure));
  const isLogged = (day: ProgressDay): boolean => day[key] !== undefined;
  const goals = days.flatMap((day, index) =>
    isLogged(day) ? [{ index, value: toShown(day[goalKey], measure) }] : [],
  );
  const plot = useBarPlot(days.length, [...heights, ...goals.map(({ value }) => value * HEADROOM)]);

  function readingsOf(day: ProgressDay): Reading[] {
    const total = day[key];
    const amount = total === undefined ? undefined : formats.amount(total, measure);
    const goal = formats.amount(day[goalKey], measure);
    return [
      { name: t(`progress.totals.${key}`), color, mark: "dot", amount },
      { name: t(`progress.goals.${key}`), color: "text", mark: "line", amount: goal },
    ];
  }

  return (
    <ChartCard
      title={nameOf(key)}
      summary={describeBars(days, key, formats)}
      days={days}
      plot={plot}
      isLogged={isLogged}
      readingsOf={readingsOf}
      onOpen={onOpen}
    >
      <GoalColumns plot={plot} goals={goals}>
        <DayBars plot={plot} series={[{ color, values: heights }]} />
      </GoalColumns>
    </ChartCard>
  );
}
