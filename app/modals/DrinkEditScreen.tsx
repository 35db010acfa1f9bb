import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FigureField from "@/src/components/form/FigureField";
import EditPage from "@/src/components/layout/EditPage";
import { drinkForm } from "@/src/features/water/waterForms";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { WaterEntry } from "@/src/records/waterEntry";

type Props = StaticScreenProps<{ drink: WaterEntry }>;

export default function DrinkEditScreen({ route }: Props): ReactNode {
  const { drink } = route.params;
  const navigation = useNavigation();
  const formats = useFormats();
  const { save, remove } = useRecordActions("waterEntry");

  const { form, submit, finish } = useScreenForm(drinkForm(drink.ml, formats), async ({ ml }) => {
    await save({ ...drink, ml });
    navigation.goBack();
  });

  async function deleteDrink(): Promise<void> {
    await remove(drink.id, t(`water.kinds.${drink.kind}`));
    navigation.goBack();
  }

  return (
    <EditPage
      title={t("water.editTitle")}
      onSave={submit}
      deleteLabel={t("water.delete")}
      onDelete={() => finish(deleteDrink)}
    >
      <FigureField
        control={form.control}
        name="ml"
        label={t("water.amount")}
        unit={formats.volume.unit}
        autoFocus
        onSubmitEditing={submit}
      />
    </EditPage>
  );
}
