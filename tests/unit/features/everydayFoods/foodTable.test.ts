import { builtInUnits } from "@/src/features/diary/quantities";
import { everydayFoodCalled } from "@/src/features/everydayFoods/everydaySearch";
import { foodOf } from "@/src/features/everydayFoods/foodTable";
import packed from "@/src/features/everydayFoods/generated/foodTable.json";
import { foodSchema } from "@/src/records/food";

const { rows, names } = JSON.parse(packed.table);
const foods = rows.map((row, position) => foodOf(row, names[position]?.[0]));
const labels = foods.flatMap(({ portions }) => portions.map(({ label }) => label));
const usda = (id) => foods.find((food) => food.id === `usda-${id}`);

it("holds only foods that the diary can store", () => {
  const draftSchema = foodSchema.omit({ updatedAt: true, deleted: true });
  expect(foods.filter((food) => !draftSchema.safeParse(food).success)).toEqual([]);
});

it("holds each food once", () => {
  expect(new Set(foods.map(({ id }) => id)).size).toBe(foods.length);
});

it("takes each nutrient from USDA's row", () => {
  expect(usda("09040")).toMatchObject({
    name: "Banana",
    description: "Bananas, raw",
    per100: {
      kcal: 89,
      proteinG: 1.09,
      carbG: 22.84,
      fatG: 0.33,
      fibreG: 2.6,
      sugarG: 12.23,
      satFatG: 0.11,
      sodiumMg: 1,
    },
  });
});

it("keeps a blank unknown", () => {
  expect(usda("20038").per100.sugarG).toBeUndefined();
});

it("caps lard's 902 kcal at 900", () => {
  expect(usda("04002").per100.kcal).toBe(900);
});

it("gives milk, at 61 kcal per 100 g and 244 g a cup, per 100 ml", () => {
  expect(usda("01077")).toMatchObject({ baseUnit: "ml", per100: { kcal: 62.91 } });
});

it("keeps a drink powder in grams", () => {
  expect(usda("14214")).toMatchObject({ name: expect.stringContaining("powder"), baseUnit: "g" });
});

it("leaves out baby foods", () => {
  expect(foods.filter(({ name }) => name.startsWith("Babyfood"))).toEqual([]);
});

it("hides 'yield from' portions", () => {
  expect(labels.filter((label) => /yield/i.test(label))).toEqual([]);
});

it("names no portion after a unit that every food has", () => {
  expect(labels.filter((label) => builtInUnits.includes(label))).toEqual([]);
});

it("finds every listed food by its own name", () => {
  const lost = names.filter(([name]) => everydayFoodCalled(name)?.food.name !== name);
  expect(lost).toEqual([]);
});

it("adds under 2 MB to the app", () => {
  expect(JSON.stringify(packed).length).toBeLessThan(2_000_000);
});
