import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import MacroShares from "@/src/components/breakdown/MacroShares";
import NutrientRow from "@/src/components/breakdown/NutrientRow";
import DayStepper from "@/src/components/calendar/DayStepper";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import RowGroup from "@/src/components/ui/RowGroup";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { nutrientTargets } from "@/src/features/goals/nutrientTargets";
import { useFoodEntries } from "@/src/hooks/useDiary";
import { useDayPlan } from "@/src/hooks/useGoals";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { detailKeys, macroKeys } from "@/src/records/nutrients";

type Props = StaticScreenProps<{ day: Day }>;

const groups = [
  { caption: t("breakdown.targets"), nutrients: ["kcal", ...macroKeys] },
  { caption: t("breakdown.references"), nutrients: detailKeys },
] as const;

export default function BreakdownScreen({ route }: Props): ReactNode {
  const [day, setDay] = useState(route.params.day);
  const entries = useFoodEntries(day);
  const plan = useDayPlan(day);
  const targets = plan && nutrientTargets(plan.goals);
  return (
    <Page header={<TopBar title={t("breakdown.title")} />}>
      <DayStepper day={day} onChange={setDay} />
      {entries && targets && (
        <>
          <MacroShares eaten={totalNutrients(entries)} />
          {groups.map(({ caption, nutrients }) => (
            <RowGroup key={caption} caption={caption}>
              {nutrients.map((key) => (
                <NutrientRow key={key} nutrient={key} entries={entries} target={targets[key]} />
              ))}
            </RowGroup>
          ))}
        </>
      )}
    </Page>
  );
}
