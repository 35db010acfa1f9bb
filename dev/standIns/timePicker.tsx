import { space } from "@/constants/theme";
import TextBox from "@/src/components/ui/TextBox";
import type { TimePickerPort, TimePickerProps } from "@/src/ports/timePicker";
import { clockTimeSchema } from "@/src/records/reminderSettings";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Takes a typed time, and closes as soon as that is complete. */
function Picker({ value, onChange, onClose }: TimePickerProps): ReactNode {
  function pick(text: string): void {
    if (!clockTimeSchema.safeParse(text).success) return;
    onClose();
    onChange(text);
  }

  return (
    <View style={styles.picker}>
      <TextBox
        aria-label="Time as HH:mm"
        placeholder="HH:mm"
        autoFocus
        selectTextOnFocus
        defaultValue={value}
        onChangeText={pick}
      />
    </View>
  );
}

export const timePickerStandIn: TimePickerPort = { Picker };

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
