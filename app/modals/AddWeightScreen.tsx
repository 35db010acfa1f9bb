import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import DateField from "@/src/components/form/DateField";
import FigureField from "@/src/components/form/FigureField";
import FormPage from "@/src/components/layout/FormPage";
import Note from "@/src/components/ui/Note";
import { weightForm } from "@/src/features/weight/weightForm";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecord } from "@/src/hooks/useRecord";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { useSaveWeight } from "@/src/hooks/useWeights";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { weightKey } from "@/src/records/weightEntry";

type Props = StaticScreenProps<{ date: Day; kg?: number }>;

export default function AddWeightScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const formats = useFormats();
  const saveWeight = useSaveWeight();
  const { form, submit } = useScreenForm(
    weightForm(route.params.date, route.params.kg, formats),
    async (weighIn) => {
      await saveWeight(weighIn);
      navigation.goBack();
    },
  );
  const date = useWatch({ control: form.control, name: "date" });
  const existing = useRecord("weightEntry", weightKey(date).id);

  return (
    <FormPage title={t("weight.add")} onSave={submit}>
      <FigureField
        control={form.control}
        name="kg"
        label={t("weight.weight")}
        unit={formats.weight.unit}
        autoFocus
        onSubmitEditing={submit}
      />
      <DateField control={form.control} name="date" latest={today} />
      {existing && (
        <Note>{t("weight.replaces", { weight: formats.amount(existing.kg, formats.weight) })}</Note>
      )}
    </FormPage>
  );
}
