import type { ReactNode } from "react";
import { View } from "react-native";
import { BarChart, type BarChartPropsType } from "react-native-gifted-charts";
import type { Plot } from "./usePlot";
import { withoutAxes } from "./withoutAxes";

type Props = Pick<BarChartPropsType, "data" | "stackData"> & { plot: Plot };

/** One bar or stack in the middle of each day. */
export default function DayBars({ plot, data, stackData }: Props): ReactNode {
  const spacing = plot.dayWidth - plot.barWidth;
  const radius = plot.barWidth / 5;
  const roundTops = stackData
    ? { stackBorderTopLeftRadius: radius, stackBorderTopRightRadius: radius }
    : { barBorderTopLeftRadius: radius, barBorderTopRightRadius: radius };
  return (
    // Not `initialSpacing`, which the chart sets as the padding of two nested views.
    <View style={{ marginLeft: spacing / 2 }}>
      <BarChart
        {...withoutAxes}
        {...roundTops}
        data={data}
        stackData={stackData}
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
