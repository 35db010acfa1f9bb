import type { ReactNode } from "react";
import { PINNED_TEXT_SCALE } from "@/constants/theme";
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
      <AppText role="heading" variant="lead" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {t("recipe.ingredients")}
      </AppText>
      <AppText variant="tiny" color="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {t("addFood.soFar", { kcal })}
      </AppText>
    </>
  );
}
