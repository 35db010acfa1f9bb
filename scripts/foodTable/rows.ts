import type { TableRow } from "@/src/features/everydayFoods/foodTable";
import { ML_PER_CUP } from "@/src/features/foods/typedQuantity";
import { roundTo } from "@/src/features/numbers/arithmetic";
import { measures } from "@/src/features/numbers/measures";
import { limits } from "@/src/records/limits";
import { nutrientKeys } from "@/src/records/nutrients";
import type { ListedFood } from "./everydayList";
import { groups, type UsdaFood } from "./usda";

/** Drinks that USDA files with dairy, fruit, vegetables or beans. */
const DRINK = /^(Milk|Soymilk|Eggnog)\b|^[^,]*\b(juice|nectar|smoothie)\b/i;
const NEEDS_MAKING_UP = /\b(powder|dry|dried|mix|concentrate|instant|syrup|condensed)\b/i;
const MADE_UP = /\b(prepared with|diluted with|from concentrate|ready.to.drink)\b/i;
/** Outside this range the weight is of something else, such as the powder for one cup. */
const DRINK_DENSITY = { min: 0.9, max: 1.3 };

/** The app has its own ounces, and nobody eats the "yield from 1 lb raw meat". */
const HIDDEN_MEASURE = /^(oz|ounces?|fl oz|lb|g|grams?|ml|cubic inch)\b|yield/i;

export function listedRow(food: UsdaFood, { unit, portions }: ListedFood): TableRow {
  const gramsPerUnit = unit === "ml" ? densityOf(food) : 1;
  if (!gramsPerUnit) throw new Error(`USDA does not say what a cup of ${food.id} weighs`);
  return [food.id, food.description, unit, per100Of(food, gramsPerUnit), portions];
}

export function unlistedRow(food: UsdaFood): TableRow {
  const density = isDrink(food) ? densityOf(food) : undefined;
  const gramsPerUnit = density ?? 1;
  return [
    food.id,
    food.description,
    density ? "ml" : "g",
    per100Of(food, gramsPerUnit),
    portionsOf(food, gramsPerUnit),
  ];
}

function isDrink({ group, description }: UsdaFood): boolean {
  const isReady = MADE_UP.test(description) || !NEEDS_MAKING_UP.test(description);
  return isReady && (group === groups.beverages || DRINK.test(description));
}

/** Grams per ml, from the weight of a fluid ounce or a cup. */
function densityOf({ weights }: UsdaFood): number | undefined {
  return weights
    .flatMap(({ count, measure, grams }) => {
      const [, amount, unit] = /([\d./]+) (fl oz|cup)\b/.exec(`${count} ${measure}`) ?? [];
      const ml = Number(amount) * (unit === "cup" ? ML_PER_CUP : measures.flOz.size);
      return ml > 0 ? grams / ml : [];
    })
    .find((density) => density >= DRINK_DENSITY.min && density <= DRINK_DENSITY.max);
}

/** A few pure fats have 902 kcal, just over what a food may have. */
function per100Of({ per100g }: UsdaFood, gramsPerUnit: number): (number | null)[] {
  return per100g.map((figure, at) => {
    if (figure === null) return null;
    const value = roundTo(figure * gramsPerUnit, 2);
    return nutrientKeys[at] === "kcal" ? Math.min(value, limits.kcalPer100.max) : value;
  });
}

function portionsOf({ weights }: UsdaFood, gramsPerUnit: number): [string, number][] {
  return weights
    .filter(({ measure }) => !HIDDEN_MEASURE.test(measure))
    .map(({ count, measure, grams }): [string, number] =>
      // A "6 inch, sub" is one thing, where "6 crackers" are six.
      measure.startsWith("inch")
        ? [`${count}-${labelOf(measure).replace(",", "")}`, grams]
        : [labelOf(measure), roundTo(grams / count / gramsPerUnit, 2)],
    )
    .filter(([label, amount]) => label !== "" && amount <= limits.portionAmount.max)
    .filter(([label], at, all) => all.findIndex(([other]) => other === label) === at);
}

/** Drops remarks in brackets. "Serving" is kept for a packet's own serving size. */
function labelOf(measure: string): string {
  return measure
    .replace(/\(.*/, "")
    .replace(/^(NLEA )?serving/i, "portion")
    .replace(/^tablespoons?/i, "tbsp")
    .replace(/^teaspoons?/i, "tsp")
    .replace(/^(cookie|cracker|piece|slice|spear|strip|link)s\b/, "$1")
    .replace(/,[\s,]*/g, ", ")
    .replace(/[\s,]+$/, "");
}
