import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, sizes, type ColorName } from "@/constants/theme";
import { clamp } from "@/src/features/numbers/arithmetic";
import type { Range } from "@/src/records/limits";

type Props = {
  label: string;
  range: Range;
  step: number;
  value: number;
  onChange: (value: number) => void;
  onRelease?: (value: number) => void;
  color?: ColorName;
};

export default function RangeSlider({
  label,
  range,
  step,
  value,
  onChange,
  onRelease,
  color = "accent",
}: Props): ReactNode {
  return (
    <Slider
      accessibilityLabel={label}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      value={clamp(value, range)}
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors[color]}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touch },
});
