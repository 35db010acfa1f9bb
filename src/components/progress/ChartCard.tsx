import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Tappable from "@/src/components/ui/Tappable";
import { nameDay } from "@/src/features/days/dayNames";
import { clamp } from "@/src/features/numbers/arithmetic";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { useToday } from "@/src/hooks/useDays";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import ChartAxes from "./ChartAxes";
import ChartLegend, { type Reading } from "./ChartLegend";
import DayScrubber from "./DayScrubber";
import EmptyChart from "./EmptyChart";
import type { Plot } from "./usePlot";

type Props = {
  title: string;
  /** The chart in words, for screen readers. */
  summary: string;
  days: ProgressDay[];
  plot: Plot;
  isLogged: (day: ProgressDay) => boolean;
  readingsOf: (day: ProgressDay) => Reading[];
  onOpen: (day: ProgressDay) => void;
  footer?: ReactNode;
  /** The bars or lines, which fill the plot. */
  children: ReactNode;
};

/** A chart under the figures of one day: the one touched, or else the last that was logged. */
export default function ChartCard({
  title,
  summary,
  days,
  plot,
  isLogged,
  readingsOf,
  onOpen,
  footer,
  children,
}: Props): ReactNode {
  const today = useToday();
  const [touched, setTouched] = useState<Day>();
  const lastLogged = days.filter(isLogged).at(-1);
  if (!lastLogged) return <EmptyChart title={title}>{footer}</EmptyChart>;

  const dates = days.map(({ day }) => day);
  const shown = days.find(({ day }) => day === touched) ?? lastLogged;
  const dayName = nameDay(shown.day, today);
  const readings = readingsOf(shown);
  const spoken = readings.map(({ name, amount }) => `${name} ${amount ?? t("progress.none")}`);

  return (
    <Card style={styles.card}>
      <View>
        <Spread>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <Tappable
            aria-label={t("progress.openDay", { title, day: dayName })}
            onPress={() => onOpen(shown)}
            style={styles.link}
          >
            <AppText variant="label" color="accent">
              {dayName}
            </AppText>
            <CaretRightIcon size={sizes.iconSmall} weight="bold" color={colors.accent} />
          </Tappable>
        </Spread>
        <ChartLegend readings={readings} />
      </View>
      <DayScrubber
        label={t("progress.chart", { title, summary })}
        valueText={[dayName, ...spoken].join(", ")}
        plot={plot}
        index={dates.indexOf(shown.day)}
        onChange={(index) => setTouched(dates[clamp(index, { min: 0, max: dates.length - 1 })])}
      >
        <ChartAxes plot={plot} days={dates} />
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </DayScrubber>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target makes up the rest of the padding.
  card: { paddingTop: space.sm },
  link: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
