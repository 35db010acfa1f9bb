import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import KcalSuggestion from "@/src/components/goals/KcalSuggestion";
import TargetFields from "@/src/components/goals/TargetFields";
import FormPage from "@/src/components/layout/FormPage";
import Note from "@/src/components/ui/Note";
import type { DayPlan } from "@/src/features/goals/dayPlan";
import { targetsForm } from "@/src/features/goals/targetsForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useChangeGoals } from "@/src/hooks/useGoals";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";

type Props = StaticScreenProps<{ plan: DayPlan }>;

export default function GoalsScreen({ route }: Props): ReactNode {
  const { goals, weightKg, steps } = route.params.plan;
  const navigation = useNavigation();
  const formats = useFormats();
  const changeGoals = useChangeGoals();
  const { form, submit } = useScreenForm(targetsForm(goals, formats), async (targets) => {
    await changeGoals(targets);
    navigation.goBack();
  });
  return (
    <FormPage title={t("goals.title")} onSave={submit}>
      <Note>{t("goals.fromToday")}</Note>
      <TargetFields
        control={form.control}
        formats={formats}
        water={{ weightKg, steps, activityLevel: goals.activityLevel }}
        suggestion={<KcalSuggestion form={form} />}
      />
    </FormPage>
  );
}
