import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import { markPaths } from "@/constants/mark";
import { colors } from "@/constants/theme";

type Props = { size: number };

export default function BrandMark({ size }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={markPaths.bowl} fill={colors.accent} />
      <Path d={markPaths.drop} fill={colors.water} />
    </Svg>
  );
}
