import { useNavigation } from "@react-navigation/native";
import { FootprintsIcon } from "phosphor-react-native/src/icons/Footprints";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useDayPlan } from "@/src/hooks/useGoals";
import { useMovement, type Movement } from "@/src/hooks/useMovement";
import { t } from "@/src/i18n";

export default function ActivityRow(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const movement = useMovement();
  const plan = useDayPlan(useToday());
  return (
    <LinkRow
      icon={FootprintsIcon}
      title={t("activity.title")}
      subtitle={movement && plan && summarise(movement, formats.figure(plan.steps))}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}

function summarise({ problem, on }: Movement, steps: string): string {
  if (problem) return t(`activity.${problem}.title`);
  return on ? t("activity.summary", { steps }) : t("activity.off");
}
