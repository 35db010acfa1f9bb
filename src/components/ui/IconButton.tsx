import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, corners, insetSurface, sizes } from "@/constants/theme";
import Tappable from "./Tappable";

type Props = {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  kind?: keyof typeof inks;
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const inks = {
  primary: colors.onAccent,
  secondary: colors.accent,
  quiet: colors.muted,
  danger: colors.danger,
};

export default function IconButton({
  icon: Glyph,
  label,
  onPress,
  kind = "secondary",
  filled,
  style,
}: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, styles[kind], style]}>
      <Glyph size={sizes.icon} weight={filled ? "fill" : "bold"} color={inks[kind]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: corners.control },
  primary: { backgroundColor: colors.accent },
  secondary: insetSurface,
  danger: insetSurface,
  quiet: {},
});
