import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, space, type ColorName } from "@/constants/theme";
import Columns from "@/src/components/layout/Columns";
import AppText from "@/src/components/ui/AppText";

/** One of a chart's series, with its amount on one day if it has any. */
export type Reading = { name: string; color: ColorName; mark: "dot" | "line"; amount?: string };

type Props = { readings: Reading[] };

export default function ChartLegend({ readings }: Props): ReactNode {
  return (
    <Columns minWidth={72} gap={space.sm}>
      {readings.map(({ name, color, mark, amount }) => (
        <View key={name}>
          <View style={styles.name}>
            <View style={[styles[mark], { backgroundColor: colors[color] }]} />
            <AppText variant="tiny" color="muted">
              {name}
            </AppText>
          </View>
          <AppText variant="heading" color={amount ? "text" : "muted"}>
            {amount ?? "–"}
          </AppText>
        </View>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 2 },
  dot: { width: 8, height: 8, borderRadius: corners.round },
  line: { width: 12, height: 2, borderRadius: corners.round },
});
