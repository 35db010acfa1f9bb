import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { colors, insetSurface, sizes, space } from "@/constants/theme";
import CalendarSheet from "@/src/components/calendar/CalendarSheet";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { nameDay } from "@/src/features/days/dayNames";
import { useToday } from "@/src/hooks/useDays";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import type { FieldProps } from "./fieldProps";
import Labelled from "./Labelled";

type Props<Typed extends FieldValues, Result> = FieldProps<Typed, Result> & { latest?: Day };

export default function DateField<Typed extends FieldValues, Result>({
  control,
  name,
  latest,
}: Props<Typed, Result>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const dayName = nameDay(value, useToday());
  return (
    <Labelled label={t("days.date")}>
      <Tappable
        aria-label={`${t("days.date")}, ${dayName}`}
        onPress={() => setChoosing(true)}
        style={styles.box}
      >
        <AppText>{dayName}</AppText>
        <CalendarBlankIcon size={sizes.icon} color={colors.accent} />
      </Tappable>
      {choosing && (
        <CalendarSheet
          selected={value}
          latest={latest}
          onSelect={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.md,
    ...insetSurface,
  },
});
