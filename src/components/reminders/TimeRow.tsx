import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, insetSurface, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import RowContent from "@/src/components/ui/RowContent";
import Tappable from "@/src/components/ui/Tappable";
import { formatClockTime } from "@/src/features/reminders/reminderTimes";
import { useFormats } from "@/src/hooks/useFormats";
import { useRuntime } from "@/src/hooks/useRuntime";
import type { ClockTime } from "@/src/records/reminderSettings";

type Props = {
  title: string;
  subtitle?: string;
  value: ClockTime;
  onChange: (time: ClockTime) => void;
};

export default function TimeRow({ value, onChange, ...row }: Props): ReactNode {
  const { timePicker, region } = useRuntime().device;
  const formats = useFormats();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Tappable aria-expanded={picking} onPress={() => setPicking(!picking)}>
        <RowContent {...row}>
          <View style={[styles.time, picking && styles.picking]}>
            <AppText variant="amount" color="accent" maxFontSizeMultiplier={1.5}>
              {formatClockTime(value, formats)}
            </AppText>
          </View>
        </RowContent>
      </Tappable>
      {picking && (
        <timePicker.Picker
          value={value}
          uses24HourClock={region.uses24HourClock}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: space.md, paddingVertical: space.sm, ...insetSurface },
  picking: { borderColor: colors.accent },
});
