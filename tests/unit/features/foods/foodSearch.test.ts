import { assert, property, string } from "fast-check";
import { offerOf } from "@/src/features/foods/foodOffer";
import { createFoodSearch } from "@/src/features/foods/foodSearch";
import { aFood } from "@/tests/support/diary";

function find(query, ...names) {
  const search = createFoodSearch(names.map((name) => offerOf(aFood({ name }))));
  return search(query).map(({ food }) => food.name);
}

it.each([
  ["another word order", "salad pasta", "Pasta salad"],
  ["the start of each word", "pa sal", "Pasta salad"],
  ["its plural", "berries", "Berry mix"],
  ["its singular", "cookie", "Cookies"],
  ["its name without accents", "creme brulee", "Crème brûlée"],
  ["its name without the apostrophe", "nanas", "Nana’s stew"],
  ["'and' for '&'", "mac and cheese", "Mac & cheese"],
  ["a wrong letter", "granula", "Granola"],
  ["a missing letter in its plural", "rasberries", "Raspberry fool"],
  ["two swapped letters", "suop", "Soup"],
  ["a name in another script", "борщ", "Борщ"],
])("finds a food by %s", (_, query, name) => {
  expect(find(query, name, "Toast")).toEqual([name]);
});

it("finds a food by its brand", () => {
  const search = createFoodSearch([offerOf(aFood({ name: "Oats", brand: "Acme" }))]);
  expect(search("acme")).toHaveLength(1);
});

it("needs every word to match", () => {
  expect(find("pasta bake", "Pasta salad")).toEqual([]);
});

it("allows no typo once a food matches exactly", () => {
  expect(find("butter", "Batter", "Butter")).toEqual(["Butter"]);
});

it.each([
  ["beer", "Beef stew"],
  ["toast", "Roast lamb"],
  ["peas", "Peanuts"],
])("does not take %s for %s", (query, name) => {
  expect(find(query, name)).toEqual([]);
});

it("puts the whole name before a longer name, and that before a longer word", () => {
  expect(find("egg", "Eggplant", "Egg fried rice", "Egg")).toEqual([
    "Egg",
    "Egg fried rice",
    "Eggplant",
  ]);
});

it("keeps the given order of equally good matches", () => {
  expect(find("soup", "Pea soup", "Leek soup")).toEqual(["Pea soup", "Leek soup"]);
});

it("finds any name that has a word by that name", () => {
  assert(
    property(string({ unit: "grapheme" }), (text) => {
      const name = `Soup ${text}`;
      expect(find(name, name)).toEqual([name]);
    }),
  );
});
