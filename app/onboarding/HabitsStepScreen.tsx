import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import StepPage from "@/src/components/onboarding/StepPage";
import HabitFields from "@/src/components/profile/HabitFields";
import type { Person } from "@/src/features/goals/suggestTargets";
import { personForm } from "@/src/features/profile/personForm";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useModelForm } from "@/src/hooks/useModelForm";
import type { UnitSystem } from "@/src/records/profile";

type Props = StaticScreenProps<{ person: Person; units: UnitSystem }>;

export default function HabitsStepScreen({ route }: Props): ReactNode {
  const { person: soFar, units } = route.params;
  const navigation = useNavigation();
  const form = useModelForm(personForm(soFar, useToday(), useFormats(units)));

  const goOn = (person: Person): void => navigation.navigate("TargetsStep", { person, units });

  return (
    <StepPage
      step="habits"
      onNext={() => void form.handleSubmit(goOn)()}
      onSkip={() => goOn(soFar)}
    >
      <HabitFields control={form.control} />
    </StepPage>
  );
}
