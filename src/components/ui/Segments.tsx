import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, insetSurface, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "./AppText";
import type { ChoiceProps } from "./choice";
import Tappable from "./Tappable";

type Props<Value> = ChoiceProps<Value> & {
  /** For a control that switches views, as opposed to one that sets a value. */
  tabs?: boolean;
};

export default function Segments<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
  tabs,
}: Props<Value>): ReactNode {
  return (
    <View role={tabs ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            {...(tabs
              ? { role: "tab", "aria-selected": chosen }
              : { role: "radio", "aria-checked": chosen })}
            onPress={() => onChange(option)}
            style={[styles.segment, chosen && styles.thumb]}
          >
            <AppText
              variant="label"
              color={chosen ? "onAccent" : "muted"}
              centered
              maxFontSizeMultiplier={tabs ? PINNED_TEXT_SCALE : 2}
            >
              {nameOf(option)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    ...insetSurface,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: corners.small },
  thumb: { backgroundColor: colors.accent },
});
