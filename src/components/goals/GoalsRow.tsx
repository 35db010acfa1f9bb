import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import type { DayPlan } from "@/src/features/goals/dayPlan";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { useSuggestedKcal } from "@/src/hooks/useGoals";
import { t } from "@/src/i18n";

type Props = { plan: DayPlan; onPress: () => void };

/** A weight that wobbles from day to day moves the suggestion by less than this. */
const WORTH_MENTIONING_KCAL = 20;

export default function GoalsRow({ plan, onPress }: Props): ReactNode {
  const { amount, volume } = useFormats();
  const suggested = useSuggestedKcal();
  const lines = [
    `${amount(plan.goals.kcalTarget, measures.kcal)} · ${amount(plan.waterGoalMl, volume)}`,
  ];
  if (
    suggested !== undefined &&
    Math.abs(suggested - plan.goals.kcalTarget) >= WORTH_MENTIONING_KCAL
  ) {
    lines.push(t("goals.suggested", { target: amount(suggested, measures.kcal) }));
  }
  return (
    <LinkRow
      icon={TargetIcon}
      title={t("goals.title")}
      subtitle={lines.join("\n")}
      onPress={onPress}
    />
  );
}
