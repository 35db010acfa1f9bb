import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Ring from "@/src/components/ui/Ring";
import Tappable from "@/src/components/ui/Tappable";
import { formatDay } from "@/src/features/days/dayNames";
import type { DayProgress } from "@/src/features/goals/dayPlan";
import { fillOf } from "@/src/features/numbers/arithmetic";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";

type Props = {
  progress: DayProgress;
  selected: boolean;
  isToday: boolean;
  onSelect: (day: Day) => void;
};

export default function WeekDay({ progress, selected, isToday, onSelect }: Props): ReactNode {
  const { day, eatenKcal, budgetKcal } = progress;
  return (
    <Tappable
      aria-label={t("diary.dayProgress", {
        day: formatDay(day, "full"),
        eaten: eatenKcal,
        budget: budgetKcal,
      })}
      aria-selected={selected}
      onPress={() => onSelect(day)}
      style={styles.day}
    >
      <AppText variant="tiny" color={isToday ? "accent" : "muted"} maxFontSizeMultiplier={1.3}>
        {formatDay(day, "weekday")}
      </AppText>
      <Ring
        size={40}
        thickness={3}
        arcs={[{ share: fillOf(eatenKcal, budgetKcal), color: "accent" }]}
      >
        <View style={[styles.face, selected && styles.selected]}>
          <AppText
            variant="label"
            color={selected ? "onAccent" : "text"}
            maxFontSizeMultiplier={1.3}
          >
            {formatDay(day, "dayOfMonth")}
          </AppText>
        </View>
      </Ring>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: "center", gap: space.xs },
  face: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    overflow: "hidden",
  },
  selected: { backgroundColor: colors.accent },
});
