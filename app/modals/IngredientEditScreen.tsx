import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import EditPage from "@/src/components/layout/EditPage";
import PortionFields from "@/src/components/portion/PortionFields";
import { measureOut } from "@/src/features/diary/entries";
import { portionForm } from "@/src/features/diary/portionForm";
import { useFormats } from "@/src/hooks/useFormats";
import { removeIngredient, replaceIngredient } from "@/src/hooks/useIngredients";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { Helping } from "@/src/records/food";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{ ingredient: Helping; index: number; slot: MealSlot }>;

export default function IngredientEditScreen({ route }: Props): ReactNode {
  const { ingredient, index, slot } = route.params;
  const food = ingredient.foodSnapshot;
  const navigation = useNavigation();

  const { form, submit, finish } = useScreenForm(
    portionForm(food, { ...ingredient, ...slot }, useFormats()),
    async (quantity) => {
      replaceIngredient(index, measureOut(ingredient.foodId, food, quantity));
      navigation.goBack();
    },
  );

  async function remove(): Promise<void> {
    removeIngredient(index, food.name);
    navigation.goBack();
  }

  return (
    <EditPage
      title={t("recipe.ingredient")}
      onSave={submit}
      deleteLabel={t("recipe.removeIngredient")}
      onDelete={() => finish(remove)}
    >
      <PortionFields food={food} form={form} onSubmit={submit} />
    </EditPage>
  );
}
