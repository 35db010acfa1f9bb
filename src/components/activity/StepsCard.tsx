import type { ReactNode } from "react";
import Columns from "@/src/components/layout/Columns";
import Captioned from "@/src/components/ui/Captioned";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { REFERENCE_KG } from "@/src/features/activity/burnedKcal";
import type { DayPlan } from "@/src/features/goals/dayPlan";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import ActivityFigure from "./ActivityFigure";

type Props = { plan: DayPlan };

export default function StepsCard({ plan }: Props): ReactNode {
  const { figure, amount, weight } = useFormats();
  return (
    <Captioned caption={t("days.today")}>
      <Card>
        <Columns minWidth={116}>
          <ActivityFigure name={t("activity.steps")} figure={figure(plan.steps)} color="accent" />
          <ActivityFigure name={t("activity.burned")} figure={figure(plan.burnedKcal)} />
        </Columns>
      </Card>
      {plan.weightKg === undefined && (
        <Note>{t("activity.noWeight", { weight: amount(REFERENCE_KG, weight) })}</Note>
      )}
    </Captioned>
  );
}
