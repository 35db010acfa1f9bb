import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import TargetFields from "@/src/components/goals/TargetFields";
import StepPage from "@/src/components/onboarding/StepPage";
import { suggestTargets, type Person } from "@/src/features/goals/suggestTargets";
import { targetsForm } from "@/src/features/goals/targetsForm";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSetUpDiary } from "@/src/hooks/useProfile";
import type { UnitSystem } from "@/src/records/profile";

type Props = StaticScreenProps<{ person: Person; units: UnitSystem }>;

export default function TargetsStepScreen({ route }: Props): ReactNode {
  const { person, units } = route.params;
  const formats = useFormats(units);
  const setUpDiary = useSetUpDiary();
  const form = useModelForm(targetsForm(suggestTargets(person, useToday()), formats));
  const finish = form.handleSubmit((targets) => setUpDiary({ person, targets, units }));
  return (
    <StepPage step="targets" onNext={() => reportFailure(finish())}>
      <TargetFields control={form.control} formats={formats} water={person} />
    </StepPage>
  );
}
