import { offerOf } from "@/src/features/foods/foodOffer";
import { createFoodSearch } from "@/src/features/foods/foodSearch";
import { reviewPart } from "@/src/features/foods/mealReview";
import { readTypedMeal } from "@/src/features/foods/typedMeal";
import { createFormats } from "@/src/features/numbers/formats";
import { aFood, englishRegion, germanRegion, usRegion } from "@/tests/support/diary";

function reviewLast(text, { own = [], changes = {}, region = englishRegion } = {}) {
  const search = createFoodSearch(own.map((food) => offerOf(food)));
  const parts = readTypedMeal(text, search, region.separators);
  return reviewPart(parts.at(-1), changes, createFormats(region.units, region));
}

it.each([
  ["2 bananas", 2, "medium"],
  ["2 small bananas", 2, "small"],
  ["12 grapes", 12, "grape"],
  ["1 pizza", 1, "pizza"],
  ["2 pieces of toast", 2, "slice"],
  ["2 coffees", 2, "cup"],
  ["1 tin tuna", 1, "can, drained"],
  ["0.2 kg rice", 200, "g"],
  ["1 lb steak", 454, "g"],
  ["0,5 l milk", 500, "ml"],
  ["8 oz milk", 8, "fl oz"],
  ["2 tbsp milk", 30, "ml"],
  ["3 tsp honey", 1, "tbsp"],
  ["toast and butter", 1, "pat"],
])("logs %s as %d × %s", (text, amount, unit) => {
  expect(reviewLast(text).offer.quantity).toEqual({ amount, unit });
});

it.each([
  [568, englishRegion],
  [473, usRegion],
])("takes a pint as %d ml where that is a pint", (amount, region) => {
  expect(reviewLast("a pint of beer", { region }).offer.quantity).toEqual({ amount, unit: "ml" });
});

it("counts an own food in its servings", () => {
  const own = [aFood({ name: "Flapjack", servingSize: 60 })];
  expect(reviewLast("2 flapjacks", { own }).offer.quantity).toEqual({ amount: 2, unit: "serving" });
});

it("reads 1.500 by the phone's separators", () => {
  expect(reviewLast("1.500 ml water", { region: germanRegion }).offer.quantity.amount).toBe(1500);
});

it.each([
  ["1 egg, 2 zorblax", /No food has this name/],
  ["200 g milk", /has no “g”/],
  ["200 ml rice", /has no “ml”/],
  ["a bowl of rice", /has no “bowl”/],
  ["200 rice", /isn't counted in pieces/],
  ["1.500 g rice", /Do you mean 1500 or 1.5/],
  ["0 eggs", /more than 0/],
  ["6 kg rice", /up to 5000 g/],
  ["tea with milk", /Enter a number/],
])("asks about %s, and offers nothing to log", (text, problem) => {
  const reviewed = reviewLast(text);
  expect(reviewed.problem).toMatch(problem);
  expect(reviewed.offer).toBeUndefined();
});

it.each(["g", "kg", "oz"])("has no %s of a recipe that was not weighed", (unit) => {
  const own = [aFood({ name: "Hotpot", servingSize: 100, servingsOnly: true })];
  expect(reviewLast(`1 ${unit} hotpot`, { own }).problem).toMatch(`has no “${unit}”`);
});

it("does not take a portion of 2 slices for one slice", () => {
  const own = [aFood({ name: "Loaf", portions: [{ label: "2 slices", amount: 70 }] })];
  expect(reviewLast("1 slice loaf", { own }).problem).toMatch("has no “slice”");
});

it("keeps the typed figure when a unit is chosen for it", () => {
  const { offer } = reviewLast("200 rice", { changes: { unit: "g" } });
  expect(offer.quantity).toEqual({ amount: 200, unit: "g" });
});

it("lets a suggested amount follow the unit", () => {
  const { offer } = reviewLast("egg and rice", { changes: { unit: "g" } });
  expect(offer.quantity).toEqual({ amount: 100, unit: "g" });
});
