import type { ReactNode } from "react";
import { macroColors, space } from "@/constants/theme";
import Columns from "@/src/components/layout/Columns";
import AppText from "@/src/components/ui/AppText";
import Captioned from "@/src/components/ui/Captioned";
import { averageOf, type ProgressDay } from "@/src/features/progress/progressDays";
import { t } from "@/src/i18n";
import { macroKeys } from "@/src/records/nutrients";
import AverageTile from "./AverageTile";

type Props = { days: ProgressDay[] };

export default function Averages({ days }: Props): ReactNode {
  if (!averageOf(days, "kcal") && !averageOf(days, "waterMl")) return null;

  const someLackMacros = days.some(({ lacking }) => lacking.length > 0);
  return (
    <Captioned caption={t("progress.averages")}>
      <Columns minWidth={120} gap={space.sm}>
        <AverageTile of="kcal" days={days} color="accent" />
        <AverageTile of="waterMl" days={days} color="water" />
      </Columns>
      <Columns minWidth={84} gap={space.sm}>
        {macroKeys.map((key) => (
          <AverageTile key={key} of={key} days={days} color={macroColors[key]} />
        ))}
      </Columns>
      <AppText variant="tiny" color="muted">
        {t(someLackMacros ? "progress.lackingNote" : "progress.averagesNote")}
      </AppText>
    </Captioned>
  );
}
