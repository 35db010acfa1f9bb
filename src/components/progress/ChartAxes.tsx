import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space, textStyles } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import { dayLabels } from "@/src/features/progress/axes";
import type { Day } from "@/src/records/fields";
import { LARGEST_LABEL_SCALE, type Plot } from "./usePlot";

type Props = { plot: Plot; days: Day[] };

/** Each label is centred in a box that is larger than it can get. */
const LABEL_BOX = { width: 72, height: 24 };

export default function ChartAxes({ plot, days }: Props): ReactNode {
  const { width, height, dayWidth, valueLabels, labelScale } = plot;
  const stepHeight = height / (valueLabels.length - 1);
  return (
    <View style={{ height: height + space.sm + textStyles.tiny.lineHeight * labelScale }}>
      {valueLabels.map((label, step) => (
        <View key={label} style={[styles.value, { top: step * stepHeight }]}>
          <View style={[styles.rule, { width }]} />
          <AppText variant="amountSmall" color="muted" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
      {dayLabels(days, dayWidth / labelScale).map(({ index, text }) => (
        <AppText
          key={index}
          variant="tiny"
          color="muted"
          centered
          maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
          style={[styles.day, { left: (index + 0.5) * dayWidth }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    position: "absolute",
    height: LABEL_BOX.height,
    marginTop: -LABEL_BOX.height / 2,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  rule: { height: 1, backgroundColor: colors.border },
  day: {
    position: "absolute",
    bottom: 0,
    width: LABEL_BOX.width,
    marginLeft: -LABEL_BOX.width / 2,
  },
});
