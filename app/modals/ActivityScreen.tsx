import type { ReactNode } from "react";
import MovementStatus from "@/src/components/activity/MovementStatus";
import StepsCard from "@/src/components/activity/StepsCard";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import Note from "@/src/components/ui/Note";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useToday } from "@/src/hooks/useDays";
import { useChangeGoals, useDayPlan } from "@/src/hooks/useGoals";
import { useMovement, useSwitchMovement } from "@/src/hooks/useMovement";
import { t } from "@/src/i18n";

export default function ActivityScreen(): ReactNode {
  const movement = useMovement();
  const plan = useDayPlan(useToday());
  const switchMovement = useSwitchMovement();
  const changeGoals = useChangeGoals();

  return (
    <Page header={<TopBar title={t("activity.title")} />}>
      {movement && plan && (
        <>
          <RowGroup>
            <SwitchRow
              title={t("activity.switch")}
              subtitle={t("activity.switchHint")}
              value={movement.on}
              onChange={(on) => reportFailure(switchMovement(on))}
            />
          </RowGroup>
          <MovementStatus
            movement={movement}
            onRetry={() => reportFailure(switchMovement(movement.on))}
          />
          <StepsCard plan={plan} />
          <RowGroup>
            <SwitchRow
              title={t("activity.addBurned")}
              subtitle={t("activity.addBurnedHint")}
              value={plan.goals.addBurnedKcal}
              onChange={(addBurnedKcal) => reportFailure(changeGoals({ addBurnedKcal }))}
            />
          </RowGroup>
          {plan.goals.waterAuto && plan.weightKg !== undefined && (
            <Note>{t("activity.waterHint")}</Note>
          )}
        </>
      )}
    </Page>
  );
}
