import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { colors } from "@/constants/theme";
import type { Plot } from "./usePlot";

type Props = { plot: Plot; goals: { index: number; value: number }[]; children: ReactNode };

/** Puts a column as tall as its goal behind each bar, and a mark at that height in front of it. */
export default function GoalColumns({ plot, goals, children }: Props): ReactNode {
  const { width, height, max, dayWidth, barWidth } = plot;
  const tops = goals.map(({ index, value }) => ({
    x: (index + 0.5) * dayWidth,
    y: height * (1 - value / max),
  }));
  const columns = tops.map(({ x, y }) => `M${x} ${y} V${height}`).join(" ");
  const marks = tops.map(({ x, y }) => `M${x - barWidth / 2} ${y} h${barWidth}`).join(" ");
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={columns} stroke={colors.border} strokeWidth={barWidth} />
      </Svg>
      {children}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {/* A dark edge keeps a mark visible where it crosses a bright bar. */}
        <Path d={marks} stroke={colors.card} strokeWidth={4} />
        <Path d={marks} stroke={colors.text} strokeWidth={2} />
      </Svg>
    </>
  );
}
