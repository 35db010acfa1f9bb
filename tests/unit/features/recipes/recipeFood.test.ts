import * as fc from "fast-check";
import { measureOut, nutrientsOf } from "@/src/features/diary/entries";
import {
  ingredientNutrients,
  ingredientOf,
  recipeFood,
  recipeNutrients,
} from "@/src/features/recipes/recipeFood";
import { helpingSchema } from "@/src/records/food";
import { aFood, aTotalsEntry } from "@/tests/support/diary";

const gramsOf = (amount, fields) => measureOut("food", aFood(fields), { amount, unit: "g" });

it("leaves fibre unknown when one ingredient's is", () => {
  const ingredients = [gramsOf(100, { per100: { fibreG: 6 } }), gramsOf(100)];
  expect(recipeFood("Stew", { ingredients, cookedGrams: 200 }).per100).not.toHaveProperty("fibreG");
});

it("has all of its calories in all of its servings", () => {
  const ingredient = fc
    .tuple(fc.integer({ min: 1, max: 500 }), fc.nat(900))
    .map(([amount, kcal]) => gramsOf(amount, { kcal }));
  fc.assert(
    fc.property(
      fc.array(ingredient, { minLength: 1 }),
      fc.integer({ min: 1, max: 20 }),
      (ingredients, servings) => {
        const food = recipeFood("Stew", { ingredients, servings });
        expect(nutrientsOf(food, { amount: servings, unit: "serving" }).kcal).toBe(
          recipeNutrients(ingredients).kcal,
        );
      },
    ),
  );
});

it("turns any quick add into a valid ingredient with the same figures", () => {
  fc.assert(
    fc.property(fc.nat(45_000), fc.nat(5000), (kcal, fatG) => {
      const ingredient = helpingSchema.parse(ingredientOf(aTotalsEntry({ kcal, fatG })));
      expect(ingredientNutrients(ingredient)).toMatchObject({ kcal, fatG });
    }),
  );
});
