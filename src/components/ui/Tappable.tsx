import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { sizes } from "@/constants/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export default function Tappable({ style, role = "button", ...props }: Props): ReactNode {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
  dimmed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
