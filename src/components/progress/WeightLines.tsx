import type { ReactNode } from "react";
import { LineChart } from "react-native-gifted-charts";
import { colors } from "@/constants/theme";
import { clamp } from "@/src/features/numbers/arithmetic";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { useFormats } from "@/src/hooks/useFormats";
import type { Plot } from "./usePlot";
import { withoutAxes } from "./withoutAxes";

type Props = { days: ProgressDay[]; plot: Plot };

const DOT_RADIUS = { min: 1.75, max: 4 };
/** So few dots keep their full size in any range. */
const FEW_WEIGH_INS = 4;

/** The trend as a line, and weigh-ins as dots. Every day takes its width, weighed or not. */
export default function WeightLines({ days, plot }: Props): ReactNode {
  const { size } = useFormats().weight;
  const firstIndex = days.findIndex(({ trendKg }) => trendKg !== undefined);
  const drawn = days.flatMap(({ trendKg, weightKg }) => (trendKg ? [{ trendKg, weightKg }] : []));
  const weighIns = drawn.filter(({ weightKg }) => weightKg !== undefined).length;
  const dotRadius =
    weighIns <= FEW_WEIGH_INS ? DOT_RADIUS.max : clamp(plot.dayWidth / 3, DOT_RADIUS);
  return (
    <LineChart
      {...withoutAxes}
      width={plot.width + dotRadius}
      height={plot.height}
      yAxisOffset={plot.min}
      maxValue={plot.max - plot.min}
      spacing={plot.dayWidth}
      initialSpacing={(firstIndex + 0.5) * plot.dayWidth}
      data={drawn.map(({ trendKg }) => ({ value: trendKg / size }))}
      color1={colors.accent}
      thickness1={2.5}
      hideDataPoints1
      areaChart1
      startFillColor1={colors.accent}
      endFillColor1={colors.accent}
      startOpacity1={0.2}
      endOpacity1={0}
      data2={drawn.map(({ trendKg, weightKg }) => ({
        value: (weightKg ?? trendKg) / size,
        hideDataPoint: weightKg === undefined,
      }))}
      color2="transparent"
      dataPointsColor2={colors.text}
      dataPointsRadius2={dotRadius}
    />
  );
}
