import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState, type ReactNode } from "react";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import Tappable from "@/src/components/ui/Tappable";
import { shiftDay } from "@/src/features/days/calendar";
import { nameDay } from "@/src/features/days/dayNames";
import { useToday } from "@/src/hooks/useDays";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import CalendarSheet from "./CalendarSheet";

type Props = { day: Day; onChange: (day: Day) => void };

export default function DayStepper({ day, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const name = nameDay(day, useToday());
  return (
    <>
      <Spread>
        <IconButton
          icon={CaretLeftIcon}
          label={t("days.previousDay")}
          onPress={() => onChange(shiftDay(day, -1))}
        />
        <Tappable aria-label={`${t("days.date")}, ${name}`} onPress={() => setChoosing(true)}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {name}
          </AppText>
        </Tappable>
        <IconButton
          icon={CaretRightIcon}
          label={t("days.nextDay")}
          onPress={() => onChange(shiftDay(day, 1))}
        />
      </Spread>
      {choosing && (
        <CalendarSheet selected={day} onSelect={onChange} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
