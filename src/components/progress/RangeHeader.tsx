import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/constants/theme";
import TabHeader from "@/src/components/navigation/TabHeader";
import Segments from "@/src/components/ui/Segments";
import { shiftDay } from "@/src/features/days/calendar";
import { formatDay } from "@/src/features/days/dayNames";
import { ranges } from "@/src/features/progress/progressDays";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";

type Props = { range: number; today: Day; onChange: (range: number) => void };

/** With larger text the dates take a line of their own, which the charts need more. */
const LARGEST_SCALE_WITH_DATES = 1.2;

export default function RangeHeader({ range, today, onChange }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const span = t("progress.span", {
    from: formatDay(shiftDay(today, 1 - range), "dayAndMonth"),
    to: formatDay(today, "dayAndMonth"),
  });
  return (
    <>
      <TabHeader
        title={t("tabs.progress")}
        detail={fontScale > LARGEST_SCALE_WITH_DATES ? undefined : span}
      />
      <View style={styles.ranges}>
        <Segments
          tabs
          label={t("progress.range")}
          options={ranges}
          nameOf={(count) => t("progress.days", { count })}
          value={range}
          onChange={onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
