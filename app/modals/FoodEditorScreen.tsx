import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FoodFields from "@/src/components/foodEditor/FoodFields";
import EditPage from "@/src/components/layout/EditPage";
import Note from "@/src/components/ui/Note";
import { foodForm, type FoodDetails } from "@/src/features/foods/foodForm";
import { offerOf } from "@/src/features/foods/foodOffer";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { FoodDraft } from "@/src/records/food";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{
  /** The own food to change. Without one, saving creates a food. */
  id?: string;
  start: Partial<FoodDetails>;
  slot: MealSlot;
}>;

export default function FoodEditorScreen({ route }: Props): ReactNode {
  const { id, start, slot } = route.params;
  const navigation = useNavigation();
  const { ids } = useRuntime().device;
  const { save, remove } = useRecordActions("food");

  const { form, submit, finish } = useScreenForm(foodForm(start, useFormats()), async (details) => {
    const food: FoodDraft = { id: id ?? ids.next(), source: "custom", ...details };
    await save(food);
    navigation.dispatch(StackActions.popTo("Portion", { offer: offerOf(food), slot }));
  });

  async function deleteFood(foodId: string): Promise<void> {
    await remove(foodId, start.name ?? "");
    // Back past Portion, which shows this food.
    navigation.dispatch(StackActions.pop(2));
  }

  return (
    <EditPage
      title={t(id ? "foodEditor.editTitle" : "foodEditor.newTitle")}
      onSave={submit}
      deleteLabel={t("foodEditor.delete")}
      onDelete={id ? () => finish(() => deleteFood(id)) : undefined}
    >
      {id && <Note>{t("foodEditor.keepsEntries")}</Note>}
      <FoodFields control={form.control} />
    </EditPage>
  );
}
