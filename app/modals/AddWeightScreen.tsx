import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import DateField from "@/src/components/form/DateField";
import FigureField from "@/src/components/form/FigureField";
import EditPage from "@/src/components/layout/EditPage";
import Note from "@/src/components/ui/Note";
import { weightForm } from "@/src/features/weight/weightForm";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecord } from "@/src/hooks/useRecord";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { useSaveWeight } from "@/src/hooks/useWeights";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { weightKey } from "@/src/records/weightEntry";

/** The form starts at `date` and `kg`. With `editing`, it corrects the weight stored for that date. */
type Props = StaticScreenProps<{ date: Day; kg?: number; editing?: boolean }>;

export default function AddWeightScreen({ route }: Props): ReactNode {
  const editedDate = route.params.editing ? route.params.date : undefined;
  const navigation = useNavigation();
  const today = useToday();
  const formats = useFormats();
  const saveWeight = useSaveWeight();
  const { remove } = useRecordActions("weightEntry");
  const { form, submit, finish } = useScreenForm(
    weightForm(route.params.date, route.params.kg, formats),
    async (weighIn) => {
      await saveWeight(weighIn, editedDate);
      navigation.goBack();
    },
  );
  const date = useWatch({ control: form.control, name: "date" });
  const existing = useRecord("weightEntry", weightKey(date).id);

  async function deleteWeight(): Promise<void> {
    await remove(weightKey(route.params.date).id, t("weight.weight"));
    navigation.goBack();
  }

  return (
    <EditPage
      title={t(editedDate ? "weight.edit" : "weight.add")}
      onSave={submit}
      deleteLabel={t("weight.delete")}
      onDelete={editedDate ? () => finish(deleteWeight) : undefined}
    >
      <FigureField
        control={form.control}
        name="kg"
        label={t("weight.weight")}
        unit={formats.weight.unit}
        autoFocus
        onSubmitEditing={submit}
      />
      <DateField control={form.control} name="date" latest={today} />
      {existing && existing.date !== editedDate && (
        <Note>{t("weight.replaces", { weight: formats.amount(existing.kg, formats.weight) })}</Note>
      )}
    </EditPage>
  );
}
