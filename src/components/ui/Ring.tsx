import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors, type ColorName } from "@/constants/theme";
import { sum } from "@/src/features/numbers/arithmetic";

type Props = {
  size: number;
  thickness: number;
  /** Drawn clockwise from the top. Each share is a part of the whole circle, from 0 to 1. */
  arcs: { share: number; color: ColorName }[];
  children?: ReactNode;
};

export default function Ring({ size, thickness, arcs, children }: Props): ReactNode {
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: "none",
  };
  const length = 2 * Math.PI * circle.r;
  const shares = arcs.map((arc) => arc.share);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {arcs.map(
          ({ share, color }, index) =>
            share > 0 && (
              <Circle
                key={color}
                {...circle}
                stroke={colors[color]}
                strokeDasharray={[share * length, length]}
                transform={`rotate(${sum(shares.slice(0, index)) * 360 - 90} ${middle} ${middle})`}
              />
            ),
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
