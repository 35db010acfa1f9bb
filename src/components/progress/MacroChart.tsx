import type { ReactNode } from "react";
import { macroColors } from "@/constants/theme";
import { sum } from "@/src/features/numbers/arithmetic";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { describeBars, measureOf, nameOf } from "@/src/features/progress/summaries";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { macroKeys, type MacroKey } from "@/src/records/nutrients";
import ChartCard from "./ChartCard";
import DayBars from "./DayBars";
import { useBarPlot } from "./usePlot";

type Props = { days: ProgressDay[]; onOpen: (day: ProgressDay) => void };

export default function MacroChart({ days, onOpen }: Props): ReactNode {
  const formats = useFormats();
  const heights = days.map((day) => sum(macroKeys.map((key) => day[key] ?? 0)));
  const plot = useBarPlot(days.length, heights);

  function amountOf(day: ProgressDay, key: MacroKey): string | undefined {
    const grams = day[key];
    if (grams === undefined) return undefined;
    const amount = formats.amount(grams, measureOf(key, formats));
    return day.lacking.includes(key) ? t("progress.atLeast", { amount }) : amount;
  }

  return (
    <ChartCard
      title={t("progress.macros")}
      summary={macroKeys.map((key) => describeBars(days, key, formats)).join(" ")}
      days={days}
      plot={plot}
      isLogged={(day) => macroKeys.some((key) => day[key] !== undefined)}
      readingsOf={(day) =>
        macroKeys.map((key) => ({
          name: nameOf(key),
          color: macroColors[key],
          mark: "dot",
          amount: amountOf(day, key),
        }))
      }
      onOpen={onOpen}
    >
      <DayBars
        plot={plot}
        series={macroKeys.map((key) => ({
          color: macroColors[key],
          values: days.map((day) => day[key] ?? 0),
        }))}
      />
    </ChartCard>
  );
}
