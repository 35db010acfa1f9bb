import {
  everydayFoodCalled,
  searchEverydayFoods,
} from "@/src/features/everydayFoods/everydaySearch";

const namesFor = (query) => searchEverydayFoods(query).map(({ food }) => food.name);

it.each([
  ["bananas", "Banana"],
  ["rice", "Rice, white, cooked"],
  ["orange", "Orange"],
  ["cereal", "Cornflakes"],
  ["cheese", "Cheddar"],
  ["zucchini", "Courgette, raw"],
  ["chocolate milk", "Chocolate milk"],
  ["milk chocolate", "Milk chocolate"],
  ["mac and cheese", "Macaroni cheese"],
  ["chicken br", "Chicken breast, cooked"],
  ["brocolli", "Broccoli, raw"],
])("answers %s with %s", (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

it("offers a food at its natural portion", () => {
  const [{ food, quantity }] = searchEverydayFoods("banana");
  expect(quantity).toEqual({ amount: 1, unit: "medium" });
  expect(food.portions[0]).toEqual({ label: "medium", amount: 118 });
});

it("lists the rest of the table after the listed foods", () => {
  expect(namesFor("hummus")).toEqual(["Hummus", "Hummus, home prepared"]);
});

it("finds an unlisted food by a British word", () => {
  expect(namesFor("tinned pears")).toContainEqual(expect.stringMatching(/^Pears, canned/));
});

it.each([
  ["dijon mustard", "Mustard"],
  ["walnut halves", "Walnuts"],
  ["almond croissant", "Croissant"],
  ["greek style yoghurt", "Greek yoghurt, low fat"],
])("has no %s, so offers %s", (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

it("never turns a real word into another", () => {
  expect(namesFor("oat milk")).not.toContain("Goat's milk");
});

it("knows an unlisted food by the start of its description", () => {
  expect(everydayFoodCalled("muenster").food.name).toBe("Cheese, muenster");
});

it.each(["curry", "oat milk", "egg salad", "ban"])("does not guess which food %s is", (query) => {
  expect(everydayFoodCalled(query)).toBeUndefined();
});
