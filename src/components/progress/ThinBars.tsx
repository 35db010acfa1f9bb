import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { colors, type ColorName } from "@/constants/theme";
import { sum } from "@/src/features/numbers/arithmetic";
import type { Plot } from "./usePlot";

/** A value for each day. Several series are stacked, the first at the bottom. */
export type BarSeries = { color: ColorName; values: number[] };

type Props = { plot: Plot; series: BarSeries[] };

/** Draws each series as one path. */
export default function ThinBars({ plot, series }: Props): ReactNode {
  const { width, height, max, dayWidth, barWidth } = plot;

  function stroke(level: number, day: number, value: number): string {
    const below = sum(series.slice(0, level).map(({ values }) => values[day] ?? 0));
    return `M${(day + 0.5) * dayWidth} ${height * (1 - below / max)}v${(-height * value) / max}`;
  }

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {series.map(({ color, values }, level) => (
        <Path
          key={color}
          d={values.map((value, day) => stroke(level, day, value)).join(" ")}
          stroke={colors[color]}
          strokeWidth={barWidth}
        />
      ))}
    </Svg>
  );
}
