import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import RangeSlider from "@/src/components/ui/RangeSlider";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import { formatInterval } from "@/src/features/reminders/reminderTimes";
import { t } from "@/src/i18n";
import { limits } from "@/src/records/limits";
import type { ReminderSettings } from "@/src/records/reminderSettings";
import TimeRow from "./TimeRow";

type Props = { settings: ReminderSettings; onChange: (changes: Partial<ReminderSettings>) => void };

export default function ScheduleRows({ settings, onChange }: Props): ReactNode {
  return (
    <RowGroup caption={t("reminders.schedule")}>
      <TimeRow
        title={t("reminders.startTime")}
        value={settings.startTime}
        onChange={(startTime) => onChange({ startTime })}
      />
      <TimeRow
        title={t("reminders.endTime")}
        subtitle={explainEnd(settings)}
        value={settings.endTime}
        onChange={(endTime) => onChange({ endTime })}
      />
      <View style={styles.interval}>
        <Spread>
          <AppText variant="strong">{t("reminders.interval")}</AppText>
          <AppText variant="amount">{formatInterval(settings.intervalMin)}</AppText>
        </Spread>
        <RangeSlider
          label={t("form.slider", { label: t("reminders.interval") })}
          range={limits.reminderIntervalMin}
          step={15}
          value={settings.intervalMin}
          onChange={(intervalMin) => onChange({ intervalMin })}
        />
      </View>
      <SwitchRow
        title={t("reminders.skipIfDone")}
        subtitle={t("reminders.skipIfDoneHint")}
        value={settings.skipIfDone}
        onChange={(skipIfDone) => onChange({ skipIfDone })}
      />
    </RowGroup>
  );
}

function explainEnd({ startTime, endTime }: ReminderSettings): string | undefined {
  if (endTime === startTime) return t("reminders.onceADay");
  return endTime < startTime ? t("reminders.nextDay") : undefined;
}

const styles = StyleSheet.create({
  interval: { padding: space.lg, paddingBottom: space.xs },
});
