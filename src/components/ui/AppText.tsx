import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { colors, textStyles, type ColorName, type TextVariant } from "@/constants/theme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName; centered?: boolean };

/** Text follows the system's size up to this many points, and at most doubles. */
const LARGEST_SIZE = 60;

export default function AppText({
  variant = "body",
  color = "text",
  centered,
  style,
  ...props
}: Props): ReactNode {
  const type = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(LARGEST_SIZE / type.fontSize, 2)}
      style={[styles.text, type, { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
