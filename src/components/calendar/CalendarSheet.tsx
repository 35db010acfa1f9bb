import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";
import { colors, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import Sheet from "@/src/components/layout/Sheet";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import { monthOf, shiftDay } from "@/src/features/days/calendar";
import { formatDay } from "@/src/features/days/dayNames";
import { useToday } from "@/src/hooks/useDays";
import { useKcalByDay } from "@/src/hooks/useDiary";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import CalendarDay from "./CalendarDay";
import WeekdayNames from "./WeekdayNames";

type Props = { selected: Day; latest?: Day; onSelect: (day: Day) => void; onClose: () => void };

const theme = { calendarBackground: colors.card, weekVerticalMargin: 0 };

export default function CalendarSheet({ selected, latest, onSelect, onClose }: Props): ReactNode {
  const { firstWeekday } = useRuntime().device.region;
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected));
  const logged = useKcalByDay(month) ?? {};
  const marks = [...Object.keys(logged), today, selected].map(
    (day) =>
      [day, { marked: day in logged, selected: day === selected, today: day === today }] as const,
  );

  return (
    <Sheet title={t("days.choose")} onClose={onClose}>
      <Spread>
        <IconButton
          icon={CaretLeftIcon}
          label={t("days.previousMonth")}
          onPress={() => setMonth(monthOf(shiftDay(month.from, -1)))}
        />
        <AppText variant="heading" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {formatDay(month.from, "month")}
        </AppText>
        <IconButton
          icon={CaretRightIcon}
          label={t("days.nextMonth")}
          onPress={() => setMonth(monthOf(shiftDay(month.to, 1)))}
        />
      </Spread>
      <Calendar
        initialDate={month.from}
        maxDate={latest}
        firstDay={firstWeekday}
        markedDates={Object.fromEntries(marks)}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        hideExtraDays
        onDayPress={({ dateString }) => {
          onClose();
          onSelect(dateString);
        }}
        theme={theme}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 288, marginHorizontal: -space.lg },
});
