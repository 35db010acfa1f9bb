import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import { measures } from "@/src/features/numbers/measures";
import { recipeNutrients } from "@/src/features/recipes/recipeFood";
import { useFormats } from "@/src/hooks/useFormats";
import { useIngredients } from "@/src/hooks/useIngredients";
import { t } from "@/src/i18n";

export default function IngredientsTitle(): ReactNode {
  const kcal = useFormats().amount(recipeNutrients(useIngredients()).kcal, measures.kcal);
  return (
    <>
      <AppText role="heading" variant="lead" maxFontSizeMultiplier={1.3}>
        {t("recipe.ingredients")}
      </AppText>
      <AppText variant="tiny" color="muted" maxFontSizeMultiplier={1.3}>
        {t("addFood.soFar", { kcal })}
      </AppText>
    </>
  );
}
