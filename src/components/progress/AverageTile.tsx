import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, type ColorName } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import { averageOf, type IntakeKey, type ProgressDay } from "@/src/features/progress/progressDays";
import { describeAverage, measureOf, nameOf } from "@/src/features/progress/summaries";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = { of: IntakeKey; days: ProgressDay[]; color: ColorName };

export default function AverageTile({ of: key, days, color }: Props): ReactNode {
  const formats = useFormats();
  const average = averageOf(days, key);
  return (
    <Card flush style={styles.card}>
      <View accessible aria-label={describeAverage(days, key, formats)} style={styles.texts}>
        <AppText variant="label">{nameOf(key)}</AppText>
        <AppText variant="title" color={average ? color : "muted"}>
          {average ? formats.amount(average.value, measureOf(key, formats)) : "–"}
        </AppText>
        <AppText variant="tiny" color="muted">
          {average
            ? t("progress.averageOver", { count: average.dayCount })
            : t("progress.noAverage")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  texts: { alignItems: "center", paddingVertical: space.md, paddingHorizontal: space.xs },
});
