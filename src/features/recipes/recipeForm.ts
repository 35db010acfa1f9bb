import { z } from "zod";
import {
  figureField,
  nameField,
  optional,
  refuse,
  type FormModel,
} from "@/src/features/forms/fields";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped, measures, type Measure } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { helpingSchema, type FoodSnapshot, type Helping, type Recipe } from "@/src/records/food";
import { limits, maxLength } from "@/src/records/limits";
import { per100Schema } from "@/src/records/nutrients";
import { recipeFood } from "./recipeFood";

export type RecipeDetails = FoodSnapshot & { recipe: Recipe };
export type TypedRecipe = {
  name: string;
  ingredients: Helping[];
  servings: string;
  cookedGrams: string;
};

const servingsRule = { measure: asTyped(""), range: limits.recipeServings };

export function recipeForm(
  name: string,
  start: Recipe,
  formats: Formats,
): FormModel<TypedRecipe, RecipeDetails> {
  const schema = z
    .object({
      name: nameField(maxLength.name),
      ingredients: z
        .array(helpingSchema)
        .min(1, t("recipe.noIngredients"))
        .max(maxLength.ingredients, t("recipe.tooManyIngredients", { max: maxLength.ingredients })),
      servings: optional(figureField(servingsRule, formats)),
      cookedGrams: optional(
        figureField(
          {
            measure: cookedMeasure(formats),
            range: limits.cookedGrams,
            initial: start.cookedGrams,
          },
          formats,
        ),
      ),
    })
    .transform(({ name: typedName, ...recipe }, context) => {
      if (!recipe.servings && !recipe.cookedGrams)
        return refuse(context, t("recipe.noYield"), "servings");
      const food = recipeFood(typedName, recipe);
      if (!per100Schema.safeParse(food.per100).success)
        return refuse(context, t("recipe.tooLight"), "cookedGrams");
      if ((food.servingSize ?? 0) > limits.portionAmount.max)
        return refuse(context, t("recipe.tooFewServings"), "servings");
      return { ...food, recipe };
    });

  return {
    schema,
    initial: {
      name,
      ingredients: start.ingredients,
      servings: formats.figure(start.servings, servingsRule.measure),
      cookedGrams: formats.figure(start.cookedGrams, cookedMeasure(formats)),
    },
  };
}

export function cookedMeasure({ units }: Formats): Measure {
  return units === "metric" ? measures.g : measures.oz;
}
