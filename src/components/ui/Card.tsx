import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { colors, corners, space } from "@/constants/theme";

type Props = {
  children: ReactNode;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
};

const fadeIn = FadeIn.duration(180);

export default function Card({ children, flush, style }: Props): ReactNode {
  return (
    <Animated.View entering={fadeIn} style={[styles.card, !flush && styles.padded, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: corners.card,
    overflow: "hidden",
  },
  padded: { padding: space.lg, gap: space.md },
});
