import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { dayOf } from "@/src/features/days/calendar";
import { nameDay } from "@/src/features/days/dayNames";
import type { ReminderNeeds } from "@/src/features/reminders/planReminders";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useNextReminder } from "@/src/hooks/useReminders";
import { t } from "@/src/i18n";

type Props = { needs: ReminderNeeds };

export default function NextReminder({ needs }: Props): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const next = useNextReminder(needs);
  if (!next) return null;
  return (
    <Card>
      <View accessible>
        <AppText variant="caption" color="muted">
          {t("reminders.next")}
        </AppText>
        <AppText variant="title" color="water">
          {t("reminders.nextAt", { day: nameDay(dayOf(next), today), time: formats.time(next) })}
        </AppText>
        {needs.silentDay === today && <Note>{t("reminders.goalReached")}</Note>}
      </View>
    </Card>
  );
}
