import type { ReactNode } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { colors } from "@/constants/theme";
import ThinBars, { type BarSeries } from "./ThinBars";
import type { Plot } from "./usePlot";
import { withoutAxes } from "./withoutAxes";

type Props = { plot: Plot; series: BarSeries[] };

/** The library makes several views of each bar, which for 90 days comes to thousands. */
const MOST_LIBRARY_BARS = 30;

/** One bar or stack in the middle of each day. */
export default function DayBars({ plot, series }: Props): ReactNode {
  const days = series[0]?.values ?? [];
  if (days.length > MOST_LIBRARY_BARS) return <ThinBars plot={plot} series={series} />;

  const spacing = plot.dayWidth - plot.barWidth;
  const radius = plot.barWidth / 5;
  return (
    // Not `initialSpacing`, which the chart sets as the padding of two nested views.
    <View style={{ marginLeft: spacing / 2 }}>
      <BarChart
        {...withoutAxes}
        stackData={days.map((_, day) => ({
          stacks: series.map(({ color, values }) => ({
            value: values[day] ?? 0,
            color: colors[color],
          })),
        }))}
        stackBorderTopLeftRadius={radius}
        stackBorderTopRightRadius={radius}
        width={plot.width}
        height={plot.height}
        maxValue={plot.max}
        barWidth={plot.barWidth}
        spacing={spacing}
        initialSpacing={0}
        disablePress
      />
    </View>
  );
}
