import { useNavigation } from "@react-navigation/native";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import type { Formats } from "@/src/features/numbers/formats";
import { formatClockTime } from "@/src/features/reminders/reminderTimes";
import { useFormats } from "@/src/hooks/useFormats";
import { useReminders, type Reminders } from "@/src/hooks/useReminders";
import { t } from "@/src/i18n";

export default function RemindersRow(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const reminders = useReminders();
  return (
    <LinkRow
      icon={BellIcon}
      title={t("reminders.title")}
      subtitle={reminders && summarise(reminders, formats)}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}

function summarise({ needs, problem, on }: Reminders, formats: Formats): string {
  if (problem) return t(`reminders.${problem}.title`);
  if (!on) return t("reminders.off");
  return t("reminders.summary", {
    start: formatClockTime(needs.settings.startTime, formats),
    end: formatClockTime(needs.settings.endTime, formats),
  });
}
