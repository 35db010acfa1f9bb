import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { space } from "@/constants/theme";
import { shiftDay } from "@/src/features/days/calendar";
import type { DayProgress } from "@/src/features/goals/dayPlan";
import type { Day } from "@/src/records/fields";
import WeekDay from "./WeekDay";

type Props = { week: DayProgress[]; selected: Day; today: Day; onSelect: (day: Day) => void };

/** How far a finger must drag the strip to turn to another week. */
const TURN_DISTANCE = 48;

export default function WeekStrip({ week, selected, today, onSelect }: Props): ReactNode {
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: drag.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.md, space.md])
    .failOffsetY([-space.lg, space.lg])
    .onChange(({ translationX }) => drag.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= TURN_DISTANCE) {
        onSelect(shiftDay(selected, translationX < 0 ? 7 : -7));
        drag.set(-translationX);
      }
      drag.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.strip, dragged]}>
        {week.map((progress) => (
          <WeekDay
            key={progress.day}
            progress={progress}
            selected={progress.day === selected}
            isToday={progress.day === today}
            onSelect={onSelect}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Wider than the cards, so that seven thumb-sized days fit on the smallest phone.
  strip: { flexDirection: "row", marginHorizontal: -10 },
});
