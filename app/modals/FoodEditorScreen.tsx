import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FoodFields from "@/src/components/foodEditor/FoodFields";
import ProblemsCard from "@/src/components/foodEditor/ProblemsCard";
import EditPage from "@/src/components/layout/EditPage";
import ProviderCredit from "@/src/components/packagedFoods/ProviderCredit";
import Note from "@/src/components/ui/Note";
import { foodForm } from "@/src/features/foods/foodForm";
import { offerOf, type FoodDestination } from "@/src/features/foods/foodOffer";
import type { Problem } from "@/src/features/foods/productProblems";
import type { PartialFood } from "@/src/features/foods/readProduct";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useSaveOwnFood } from "@/src/hooks/useSaveOwnFood";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";

type Props = StaticScreenProps<{
  /** The own food to change. Without one, saving creates a food, or a copy of a database food. */
  id?: string;
  start: PartialFood;
  /** What kept a product from being logged as it was. */
  problems?: Problem[];
  slot: FoodDestination;
}>;

export default function FoodEditorScreen({ route }: Props): ReactNode {
  const { id, start, problems, slot } = route.params;
  const navigation = useNavigation();
  const save = useSaveOwnFood();
  const { remove } = useRecordActions("food");
  const correcting = start.source === "database";
  const ownTitle = id ? "foodEditor.editTitle" : "foodEditor.newTitle";

  const { form, submit, finish } = useScreenForm(foodForm(start, useFormats()), async (details) => {
    const food = await save(details, id);
    navigation.dispatch(StackActions.popTo("Portion", { offer: offerOf(food), slot }));
  });

  async function deleteFood(foodId: string): Promise<void> {
    await remove(foodId, start.name ?? "");
    // Back past Portion, which shows this food.
    navigation.dispatch(StackActions.pop(2));
  }

  return (
    <EditPage
      title={t(correcting ? "foodEditor.correctTitle" : ownTitle)}
      onSave={submit}
      deleteLabel={t("foodEditor.delete")}
      onDelete={id ? () => finish(() => deleteFood(id)) : undefined}
    >
      {id && <Note>{t("foodEditor.keepsEntries")}</Note>}
      {problems && <ProblemsCard problems={problems} />}
      {correcting && !problems && <Note>{t("foodEditor.savesCopy")}</Note>}
      <FoodFields form={form} start={start} />
      {correcting && start.externalCode && <ProviderCredit />}
    </EditPage>
  );
}
