import { StyleSheet } from "react-native";
import { fonts } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import type { TextBoxProps } from "@/src/components/ui/TextBox";

/** What turns a text box into one for a number. */
export function figureBox(unit?: string): TextBoxProps {
  return {
    inputMode: "decimal",
    selectTextOnFocus: true,
    style: styles.figure,
    after: unit ? (
      <AppText variant="small" color="muted" numberOfLines={1} style={styles.unit}>
        {unit}
      </AppText>
    ) : null,
  };
}

const styles = StyleSheet.create({
  figure: { minWidth: "30%", fontFamily: fonts.mono },
  unit: { maxWidth: "50%" },
});
