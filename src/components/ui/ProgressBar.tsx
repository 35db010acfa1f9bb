import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, type ColorName } from "@/constants/theme";
import { fillOf } from "@/src/features/numbers/arithmetic";

type Props = { value: number; target: number; color: ColorName };

/** Decoration only: the figures beside it say the same. */
export default function ProgressBar({ value, target, color }: Props): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${fillOf(value, target) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: corners.round,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: corners.round },
});
