import { CookingPotIcon } from "phosphor-react-native/src/icons/CookingPot";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import FieldError from "@/src/components/form/FieldError";
import AppText from "@/src/components/ui/AppText";
import DeletableRow from "@/src/components/ui/DeletableRow";
import EmptyState from "@/src/components/ui/EmptyState";
import RowContent from "@/src/components/ui/RowContent";
import RowGroup from "@/src/components/ui/RowGroup";
import { formatQuantity } from "@/src/features/diary/quantities";
import { measures } from "@/src/features/numbers/measures";
import { ingredientNutrients, recipeNutrients } from "@/src/features/recipes/recipeFood";
import type { RecipeDetails, TypedRecipe } from "@/src/features/recipes/recipeForm";
import { useFormats } from "@/src/hooks/useFormats";
import { removeIngredient } from "@/src/hooks/useIngredients";
import { t } from "@/src/i18n";
import type { Helping } from "@/src/records/food";

type Props = {
  control: Control<TypedRecipe, unknown, RecipeDetails>;
  onOpen: (ingredient: Helping, index: number) => void;
};

export default function IngredientList({ control, onOpen }: Props): ReactNode {
  const formats = useFormats();
  const {
    field: { value: ingredients },
    fieldState: { error },
  } = useController({ control, name: "ingredients" });
  return (
    <>
      <RowGroup caption={t("recipe.ingredients")}>
        {ingredients.map((ingredient, index) => (
          <DeletableRow
            key={`${index}-${ingredient.foodId}`}
            title={ingredient.foodSnapshot.name}
            detail={formatQuantity(ingredient.foodSnapshot, ingredient, formats)}
            figure={formats.amount(ingredientNutrients(ingredient).kcal, measures.kcal)}
            onPress={() => onOpen(ingredient, index)}
            onDelete={() => removeIngredient(index, ingredient.foodSnapshot.name)}
          />
        ))}
        {ingredients.length === 0 ? (
          <EmptyState
            icon={CookingPotIcon}
            title={t("recipe.empty")}
            message={t("recipe.emptyHint")}
          />
        ) : (
          <RowContent title={t("recipe.total")}>
            <AppText variant="amount" color="accent">
              {formats.amount(recipeNutrients(ingredients).kcal, measures.kcal)}
            </AppText>
          </RowContent>
        )}
      </RowGroup>
      <FieldError message={error?.message} />
    </>
  );
}
