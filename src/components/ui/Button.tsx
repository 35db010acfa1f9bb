import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, corners, insetSurface, sizes, space } from "@/constants/theme";
import AppText from "./AppText";
import Tappable from "./Tappable";

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof inks;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const inks = {
  primary: "onAccent",
  secondary: "accent",
  quiet: "accent",
  danger: "danger",
} as const;

export default function Button({
  label,
  onPress,
  kind = "primary",
  icon: Glyph,
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const ink = inks[kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        Glyph && <Glyph size={20} weight="bold" color={colors[ink]} />
      )}
      <AppText variant="strong" color={ink} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: insetSurface,
  quiet: { minHeight: sizes.touch, paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.danger },
});
