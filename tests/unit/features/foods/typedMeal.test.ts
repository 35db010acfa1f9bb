import { offerOf } from "@/src/features/foods/foodOffer";
import { createFoodSearch } from "@/src/features/foods/foodSearch";
import { readTypedMeal } from "@/src/features/foods/typedMeal";
import { aFood, englishRegion } from "@/tests/support/diary";

function matchesOf(text, ...ownNames) {
  const search = createFoodSearch(ownNames.map((name) => offerOf(aFood({ name }))));
  return readTypedMeal(text, search, englishRegion.separators)?.map(
    ({ match }) => match?.food.name,
  );
}

it.each([
  "banana",
  "100% juice",
  "7up",
  "2% milk",
  "3 musketeers",
  "rice, white",
  "chicken, roasted",
  "mac and cheese",
  "salt and vinegar crisps",
  "ham and mushroom tagliatelle",
  "ben and jerry's",
  "5000112637922",
])("leaves %s a plain search", (text) => {
  expect(matchesOf(text)).toBeUndefined();
});

it("takes one food with an amount for a meal", () => {
  expect(matchesOf("2 eggs")).toEqual(["Egg"]);
});

it("takes two foods without amounts for a meal", () => {
  expect(matchesOf("toast and jam")).toEqual(["Toast, white", "Jam"]);
});

it("keeps a part that matches nothing", () => {
  expect(matchesOf("2 eggs and zorblax")).toEqual(["Egg", undefined]);
});

it("matches a mistyped food", () => {
  expect(matchesOf("2 banannas")).toEqual(["Banana"]);
});

it("prefers an own food of the same name", () => {
  expect(matchesOf("50g granola", "Granola, homemade")).toEqual(["Granola, homemade"]);
});

it("passes over an own food that only has the word", () => {
  expect(matchesOf("2 eggs", "Egg fried rice")).toEqual(["Egg"]);
});

it("takes an own food with the word when no everyday food has that name", () => {
  expect(matchesOf("300g curry", "Lentil curry")).toEqual(["Lentil curry"]);
});

it("does not take an own food's name apart", () => {
  expect(matchesOf("200g rice and peas, 1 egg", "Rice and peas")).toEqual(["Rice and peas", "Egg"]);
});
