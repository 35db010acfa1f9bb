import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors, space } from "@/constants/theme";
import type { Plot } from "./usePlot";

type Props = {
  /** What a screen reader says of the whole chart, and of the chosen day. */
  label: string;
  valueText: string;
  plot: Plot;
  index: number;
  /** The index may lie beyond either end. */
  onChange: (index: number) => void;
  children: ReactNode;
};

/** A finger that first moves this far sideways scrubs. One that goes up or down scrolls the page. */
const DRAG_SLOP: [number, number] = [-8, 8];

const adjustments = [{ name: "increment" }, { name: "decrement" }];

/** Chooses a day of a chart by a tap, a sideways drag or a screen reader's swipe, and marks it. */
export default function DayScrubber({
  label,
  valueText,
  plot,
  index,
  onChange,
  children,
}: Props): ReactNode {
  const choose = ({ x }: { x: number }): void => onChange(Math.floor(x / plot.dayWidth));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP[1]).onStart(choose);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_SLOP)
    .failOffsetY(DRAG_SLOP)
    .onUpdate(choose);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap.withTestId(label))}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={adjustments}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(nativeEvent.actionName === "increment" ? index + 1 : index - 1)
        }
        style={styles.scrubber}
      >
        <View aria-hidden style={styles.drawing}>
          <View
            style={[
              styles.cursor,
              { left: (index + 0.5) * plot.dayWidth, height: plot.height + space.sm },
            ]}
          />
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingTop: space.sm },
  drawing: { pointerEvents: "none" },
  cursor: {
    position: "absolute",
    top: -space.sm,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.muted,
  },
});
