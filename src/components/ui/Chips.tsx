import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, insetSurface, space } from "@/constants/theme";
import AppText from "./AppText";
import type { ChoiceProps } from "./choice";
import Tappable from "./Tappable";

export default function Chips<Value extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <AppText variant="label" color={chosen ? "onAccent" : "text"} centered>
              {nameOf(option)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    ...insetSurface,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
});
