import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { colors, corners } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { formatDay } from "@/src/features/days/dayNames";
import { t } from "@/src/i18n";

type Props = {
  date?: DateData;
  state?: string;
  marking?: { marked?: boolean; selected?: boolean; today?: boolean };
  onPress?: (date: DateData) => void;
};

export default function CalendarDay({ date, state, marking, onPress }: Props): ReactNode {
  if (!date) return null;
  const { marked, selected, today } = marking ?? {};
  const day = formatDay(date.dateString, "full");
  return (
    <Tappable
      aria-label={marked ? t("days.logged", { day }) : day}
      aria-selected={selected}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
      style={[styles.day, today && styles.today, selected && styles.selected]}
    >
      <AppText variant="label" color={selected ? "onAccent" : "text"} maxFontSizeMultiplier={1.5}>
        {date.day}
      </AppText>
      {marked && <View style={[styles.dot, selected && styles.dotSelected]} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: "center", borderRadius: corners.control },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dot: {
    position: "absolute",
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  dotSelected: { backgroundColor: colors.onAccent },
});
