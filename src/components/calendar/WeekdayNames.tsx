import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import { daysIn, weekOf } from "@/src/features/days/calendar";
import { formatDay } from "@/src/features/days/dayNames";
import { useToday } from "@/src/hooks/useDays";

type Props = { firstDay: number };

export default function WeekdayNames({ firstDay }: Props): ReactNode {
  const week = daysIn(weekOf(useToday(), firstDay));
  return (
    <View aria-hidden style={styles.names}>
      {week.map((day) => (
        <AppText
          key={day}
          variant="tiny"
          color="muted"
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {formatDay(day, "weekday")}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", marginBottom: space.sm },
  name: { flex: 1 },
});
