import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import type { TimePickerPort, TimePickerProps } from "@/src/ports/timePicker";

function Picker({ value, uses24HourClock, onChange, onClose }: TimePickerProps): ReactNode {
  const isDialog = Platform.OS === "android";
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? "default" : "spinner"}
      themeVariant="dark"
      is24Hour={uses24HourClock}
      // The picker deals in moments. In UTC, every time of day is exactly one.
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      onValueChange={(_, moment) => {
        if (isDialog) onClose();
        onChange(moment.toISOString().slice(11, 16));
      }}
      onDismiss={onClose}
      style={styles.wheel}
    />
  );
}

export const timePicker: TimePickerPort = { Picker };

const styles = StyleSheet.create({
  wheel: { alignSelf: "center" },
});
