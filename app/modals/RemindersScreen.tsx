import type { ReactNode } from "react";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import ReminderStatus from "@/src/components/reminders/ReminderStatus";
import ScheduleRows from "@/src/components/reminders/ScheduleRows";
import Note from "@/src/components/ui/Note";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useChangeReminders, useReminders } from "@/src/hooks/useReminders";
import { t } from "@/src/i18n";
import type { ReminderSettings } from "@/src/records/reminderSettings";

export default function RemindersScreen(): ReactNode {
  const reminders = useReminders();
  const changeReminders = useChangeReminders();
  const change = (changes: Partial<ReminderSettings>): void =>
    reportFailure(changeReminders(changes));

  return (
    <Page header={<TopBar title={t("reminders.title")} />}>
      {reminders && (
        <>
          <RowGroup>
            <SwitchRow
              title={t("reminders.switch")}
              subtitle={t("reminders.switchHint")}
              value={reminders.on}
              onChange={(enabled) => change({ enabled })}
            />
          </RowGroup>
          <ReminderStatus reminders={reminders} onRetry={() => change(reminders.needs.settings)} />
          <ScheduleRows settings={reminders.needs.settings} onChange={change} />
          <Note>{t("reminders.buttonsHint")}</Note>
        </>
      )}
    </Page>
  );
}
