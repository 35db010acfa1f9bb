import { readProduct } from "@/src/features/foods/readProduct";
import { aProduct } from "@/tests/support/packagedFoods";

const problemsOf = (fields) => readProduct(aProduct(fields), "en").problems;

const figures = (kcal, protein, carbs, fat) => ({
  "energy-kcal_100g": kcal,
  proteins_100g: protein,
  carbohydrates_100g: carbs,
  fat_100g: fat,
});

it.each([
  ["water", figures(0, 0, 0, 0)],
  ["wine", { ...figures(83, 0, 2.6, 0), alcohol_100g: 13 }],
  ["sugar-free sweets", { ...figures(235, 0, 97, 0), polyols_100g: 96 }],
  ["bran whose carbs include its fibre", { ...figures(230, 7, 85, 2), fiber_100g: 44 }],
  ["husks whose carbs leave their fibre out", { ...figures(190, 2, 2, 1), fiber_100g: 84 }],
  ["kJ that the provider estimated", { "energy-kj_100g": 1850, "energy-kj_modifier": "~" }],
])("has no doubt about %s", (_, nutriments) => {
  expect(problemsOf({ nutriments })).toEqual([]);
});

it.each([
  ["kj", { "energy-kj_100g": 370 }],
  ["macros", { "energy-kcal_100g": 110 }],
  ["macros", figures(600, 4, 4, 7)],
  ["overfull", figures(670, 10, 70, 40)],
  ["sugar", { sugars_100g: 70 }],
  ["satFat", { "saturated-fat_100g": 12 }],
  ["salt", { sodium_100g: 0.6, salt_100g: 5 }],
  ["noFigures", figures()],
  ["preparedOnly", { ...figures(), "energy-kcal_prepared_100g": 68 }],
])("finds the problem %s in %j", (kind, nutriments) => {
  expect(problemsOf({ nutriments })).toEqual([{ kind }]);
});

it("names the figures that are missing", () => {
  expect(problemsOf({ nutriments: figures(undefined, 13, null, 7) })).toEqual([
    { kind: "missing", nutrients: ["kcal", "carbG"] },
  ]);
});

it("names the figures that are impossible", () => {
  expect(problemsOf({ nutriments: figures(4590, -1, 0, 51) })).toEqual([
    { kind: "impossible", nutrients: ["kcal", "proteinG"] },
  ]);
});

it("asks for a missing name", () => {
  expect(problemsOf({ product_name: "" })).toEqual([{ kind: "noName" }]);
});

it("ignores the figures of a product marked as having none", () => {
  expect(problemsOf({ no_nutrition_data: "on" })).toEqual([{ kind: "noFigures" }]);
});

it("keeps the figures when that mark is off", () => {
  expect(problemsOf({ no_nutrition_data: "off" })).toEqual([]);
});
