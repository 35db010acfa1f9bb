import { nutrientsIn, totalNutrients } from "@/src/features/diary/nutrients";

it("rounds kcal to a whole number and the rest to one decimal", () => {
  const oats = { kcal: 370, proteinG: 13, carbG: 60, fatG: 7, sodiumMg: 5 };
  expect(nutrientsIn(oats, 45)).toStrictEqual({
    kcal: 167,
    proteinG: 5.9,
    carbG: 27,
    fatG: 3.2,
    sodiumMg: 2.3,
  });
});

it("adds up what the rows show, without binary noise", () => {
  expect(
    totalNutrients([
      { kcal: 1, fatG: 0.1 },
      { kcal: 2, fatG: 0.2 },
    ]).fatG,
  ).toBe(0.3);
});

it("leaves a nutrient that no row knows out of the total", () => {
  expect(totalNutrients([{ kcal: 600 }])).toStrictEqual({ kcal: 600 });
});
