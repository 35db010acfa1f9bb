import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useState, type ReactNode } from "react";
import CalendarSheet from "@/src/components/calendar/CalendarSheet";
import TabHeader from "@/src/components/navigation/TabHeader";
import IconButton from "@/src/components/ui/IconButton";
import { formatDay, nameDay } from "@/src/features/days/dayNames";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";

type Props = { day: Day; today: Day; onSelect: (day: Day) => void };

export default function DayHeader({ day, today, onSelect }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <TabHeader
        title={nameDay(day, today)}
        detail={day === today ? formatDay(day, "short") : undefined}
        actions={
          <>
            {day !== today && (
              <IconButton
                icon={ArrowUUpLeftIcon}
                label={t("days.backToToday")}
                onPress={() => onSelect(today)}
              />
            )}
            <IconButton
              icon={CalendarBlankIcon}
              label={t("diary.openCalendar")}
              onPress={() => setChoosing(true)}
            />
          </>
        }
      />
      {choosing && (
        <CalendarSheet selected={day} onSelect={onSelect} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
