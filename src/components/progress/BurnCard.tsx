import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { BURN_DAYS, type Burn } from "@/src/features/progress/measuredBurn";
import { t } from "@/src/i18n";
import BurnEvidence from "./BurnEvidence";
import BurnFigures from "./BurnFigures";

type Props = { burn: Burn };

export default function BurnCard({ burn }: Props): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t("burn.title")}
      </AppText>
      {burn.state === "measured" && <BurnFigures burn={burn} />}
      <Note>{t(`burn.${burn.state}`, { days: BURN_DAYS })}</Note>
      {burn.state === "waiting" && <BurnEvidence evidence={burn.evidence} />}
    </Card>
  );
}
