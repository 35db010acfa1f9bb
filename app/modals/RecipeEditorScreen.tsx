import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import FigureField from "@/src/components/form/FigureField";
import TextField from "@/src/components/form/TextField";
import Columns from "@/src/components/layout/Columns";
import EditPage from "@/src/components/layout/EditPage";
import IngredientList from "@/src/components/recipes/IngredientList";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import SectionTitle from "@/src/components/ui/SectionTitle";
import { offerOf } from "@/src/features/foods/foodOffer";
import { cookedMeasure, recipeForm, type RecipeDetails } from "@/src/features/recipes/recipeForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecipeInProgress } from "@/src/hooks/useIngredients";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { FoodDraft, Recipe } from "@/src/records/food";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{
  /** The recipe to change. Without one, saving creates a recipe. */
  id?: string;
  name: string;
  recipe: Recipe;
  slot: MealSlot;
  /** A meal that is saved as a recipe is in the diary already, so Portion does not follow. */
  alreadyLogged?: true;
}>;

export default function RecipeEditorScreen({ route }: Props): ReactNode {
  const { id, name, recipe, slot, alreadyLogged } = route.params;
  const navigation = useNavigation();
  const { ids } = useRuntime().device;
  const formats = useFormats();
  const { save, remove, announceAdded } = useRecordActions("food");

  async function saveRecipe(details: RecipeDetails): Promise<void> {
    const food: FoodDraft = { id: id ?? ids.next(), source: "custom", ...details };
    await save(food);
    if (!alreadyLogged)
      return navigation.dispatch(StackActions.replace("Portion", { offer: offerOf(food), slot }));
    announceAdded([food.id], t("recipe.saved", { name: food.name }));
    navigation.goBack();
  }

  async function deleteRecipe(recipeId: string): Promise<void> {
    await remove(recipeId, name);
    navigation.goBack();
  }

  const { form, submit, finish } = useScreenForm(recipeForm(name, recipe, formats), saveRecipe);
  const { control } = form;
  useRecipeInProgress(recipe.ingredients, (ingredients) =>
    form.setValue("ingredients", ingredients, { shouldDirty: true, shouldValidate: true }),
  );

  return (
    <EditPage
      title={t(id ? "recipe.editTitle" : "recipe.newTitle")}
      onSave={submit}
      deleteLabel={t("recipe.delete")}
      onDelete={id ? () => finish(() => deleteRecipe(id)) : undefined}
    >
      {id && <Note>{t("foodEditor.keepsEntries")}</Note>}
      <TextField control={control} name="name" label={t("entry.name")} />
      <IngredientList
        control={control}
        onOpen={(ingredient, index) =>
          navigation.navigate("IngredientEdit", { ingredient, index, slot })
        }
      />
      <Button
        kind="secondary"
        icon={PlusIcon}
        label={t("recipe.addIngredient")}
        onPress={() => navigation.navigate("AddFood", { slot: { ...slot, asIngredient: true } })}
      />
      <SectionTitle>{t("recipe.makes")}</SectionTitle>
      <Columns minWidth={132}>
        <FigureField control={control} name="servings" label={t("recipe.servings")} />
        <FigureField
          control={control}
          name="cookedGrams"
          label={t("recipe.cookedWeight")}
          unit={cookedMeasure(formats).unit}
        />
      </Columns>
      <Note>{t("recipe.makesHint")}</Note>
    </EditPage>
  );
}
