import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import { explainWaterGoal } from "@/src/features/activity/explainWaterGoal";
import { useFormats } from "@/src/hooks/useFormats";
import { useDayPlan } from "@/src/hooks/useGoals";
import type { Day } from "@/src/records/fields";

type Props = { day: Day };

export default function WaterGoalParts({ day }: Props): ReactNode {
  const formats = useFormats();
  const plan = useDayPlan(day);
  if (!plan) return null;
  return (
    <AppText variant="small" color="muted" centered>
      {explainWaterGoal(plan, formats)}
    </AppText>
  );
}
