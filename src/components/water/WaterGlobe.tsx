import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { colors } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import { fillOf } from "@/src/features/numbers/arithmetic";
import {
  formatWaterProgress,
  waterPercent,
  type WaterProgress,
} from "@/src/features/water/waterProgress";
import { useFormats } from "@/src/hooks/useFormats";

type Props = { water: WaterProgress };

const SIZE = 200;
const CREST = 8;
const RIPPLE_MS = 4000;

/** Two wavelengths wide, so that sliding it by one looks endless. */
const WAVE = `M0 ${CREST} q50 ${-CREST * 1.5} 100 0 t100 0 t100 0 t100 0`;
const WAVE_HEIGHT = SIZE + CREST * 2;

export default function WaterGlobe({ water }: Props): ReactNode {
  const formats = useFormats();
  const focused = useIsFocused();
  const ripple = useSharedValue(0);
  const surface = SIZE - fillOf(water.drunkMl, water.goalMl) * WAVE_HEIGHT;

  useEffect(() => {
    if (!focused) return;
    ripple.set(0);
    ripple.set(withRepeat(withTiming(-SIZE, { duration: RIPPLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(ripple);
  }, [focused, ripple]);

  const level = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(surface) }] }));
  const drift = useAnimatedStyle(() => ({ transform: [{ translateX: ripple.get() }] }));

  return (
    <View accessible style={styles.globe}>
      <Animated.View style={[styles.water, level]}>
        <Animated.View style={drift}>
          <Svg width={SIZE * 2} height={WAVE_HEIGHT}>
            <Path d={`${WAVE} V${WAVE_HEIGHT} H0 Z`} fill={colors.waterDeep} />
            <Path d={WAVE} fill="none" stroke={colors.water} strokeWidth={2} />
          </Svg>
        </Animated.View>
      </Animated.View>
      <AppText variant="hero">{`${waterPercent(water)}%`}</AppText>
      <AppText variant="amount" centered maxFontSizeMultiplier={1.3}>
        {formatWaterProgress(water, formats)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  globe: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inset,
    borderRadius: SIZE / 2,
    overflow: "hidden",
  },
  water: { position: "absolute", left: 0, top: 0 },
});
