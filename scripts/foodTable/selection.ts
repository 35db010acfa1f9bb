import { groups, type UsdaFood } from "./usda";

const meats = [groups.beef, groups.lambAndGame, groups.pork, groups.poultry];
const eatingOut = [groups.fastFoods, groups.restaurants];

/** USDA writes brands in capitals. */
const BRAND = /\b(?!USDA|BBQ|NFS)[A-Z]{3,}/;

/** What tells apart rows that are the same cut to whoever eats it. */
const GRADE =
  /\b(choice|select|prime|all grades|trimmed to \S+ fat|separable lean (only|and fat)|imported|domestic|Australian|New Zealand|fresh|frozen)\b/gi;

/** Leaves out baby foods, packaged brands, whose labels have moved on, and most meat grades. */
export function selectFoods(foods: UsdaFood[]): UsdaFood[] {
  const wanted = foods.filter(
    ({ group, description }) =>
      group !== groups.babyFoods && (eatingOut.includes(group) || !BRAND.test(description)),
  );
  return [
    ...wanted.filter(({ group }) => !meats.includes(group)),
    ...oneGradeOfEachCut(wanted.filter(({ group }) => meats.includes(group))),
  ];
}

function oneGradeOfEachCut(foods: UsdaFood[]): UsdaFood[] {
  const byCut = new Map<string, UsdaFood>();
  for (const food of foods) {
    const cut = food.description.replace(GRADE, "").replace(/\W/g, "").toLowerCase();
    const kept = byCut.get(cut);
    if (!kept || typicality(food) > typicality(kept)) byCut.set(cut, food);
  }
  return [...byCut.values()];
}

/** The cut as it is sold, with its fat, counts for most. Then the average of all grades. */
function typicality({ description }: UsdaFood): number {
  return (
    2 * Number(description.includes("lean and fat")) + Number(description.includes("all grades"))
  );
}
