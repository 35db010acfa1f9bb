import { array, assert, constantFrom, integer, oneof, property, record, string } from "fast-check";
import { parseTypedMeal } from "@/src/features/foods/parseTypedMeal";

it("takes a meal apart", () => {
  expect(parseTypedMeal("2 eggs, 1 slice toast and 200ml milk")).toStrictEqual([
    { amount: 2, query: "eggs" },
    { amount: 1, unit: "slice", query: "toast" },
    { amount: 200, unit: "ml", query: "milk" },
  ]);
});

it.each([
  ["1.5 bananas", 1.5],
  ["1,5 bananas", 1.5],
  ["1/2 banana", 0.5],
  ["1 1/2 bananas", 1.5],
  ["1½ bananas", 1.5],
  ["a banana", 1],
  ["Half a banana", 0.5],
  ["two and a half bananas", 2.5],
  ["a couple of bananas", 2],
  ["half a dozen bananas", 6],
  ["2x banana", 2],
  ["banana x2", 2],
])("reads the amount of %s", (text, amount) => {
  expect(parseTypedMeal(text)).toEqual([{ amount, query: expect.stringMatching(/^bananas?$/) }]);
});

it.each([
  ["150 grams of rice", 150, "g"],
  ["1,500 g rice", 1500, "g"],
  ["1 500 g rice", 1500, "g"],
  ["rice 150G", 150, "g"],
  ["rice, 150 g", 150, "g"],
  ["rice (2 cups)", 2, "cup"],
  ["2 Tbsp. rice", 2, "tbsp"],
  ["bowl of rice", 1, "bowl"],
  ["a large portion of rice", 1, "large serving"],
])("reads the unit of %s", (text, amount, unit) => {
  expect(parseTypedMeal(text)).toEqual([{ amount, unit, query: "rice" }]);
});

it("reads a unit that follows its food", () => {
  expect(parseTypedMeal("2 bacon rashers")).toEqual([{ amount: 2, unit: "slice", query: "bacon" }]);
});

it.each(["1.500", "1/0", "1.2.3"])("does not settle %s by itself", (figure) => {
  expect(parseTypedMeal(`${figure} g rice`)).toEqual([
    { unclearAmount: figure, unit: "g", query: "rice" },
  ]);
});

it.each([
  "Mac and cheese",
  "half and half",
  "rice, white",
  "2% milk",
  "7 up",
  "big mac",
  "pot noodle",
])("leaves %s whole", (query) => {
  expect(parseTypedMeal(query)).toEqual([{ query }]);
});

it("leaves a name whole within a meal", () => {
  expect(parseTypedMeal("1 cup mac & cheese and peas")).toEqual([
    { amount: 1, unit: "cup", query: "mac & cheese" },
    { query: "peas" },
  ]);
});

it.each(["banana, bread", "milk and chocolate", "tuna + salad", "bread, eggs"])(
  "does not merge %s into one food",
  (text) => {
    expect(parseTypedMeal(text)).toHaveLength(2);
  },
);

it("gives back every part of a meal, however they are joined", () => {
  const part = record({
    amount: integer({ min: 1, max: 999 }),
    unit: constantFrom("g", "ml", "cup", "slice"),
    query: constantFrom("eggs", "mac and cheese", "rice, white", "2% milk", "zorblax"),
  });
  const joiner = constantFrom(",", ", ", " and ", ", and ", " & ", "+", "; ", " with ", "\n");
  assert(
    property(array(part), joiner, (parts, between) => {
      const texts = parts.map(({ amount, unit, query }) => `${amount} ${unit} ${query}`);
      expect(parseTypedMeal(texts.join(between))).toEqual(parts);
    }),
  );
});

it("reads any text into parts that have a query and no impossible amount", () => {
  const piece = oneof(
    constantFrom(
      " ",
      ",",
      ".",
      "/",
      "(",
      " and ",
      "½",
      "0",
      "2",
      "x",
      "g",
      "half ",
      "a ",
      "of ",
      "egg",
    ),
    string({ unit: "binary", maxLength: 3 }),
  );
  assert(
    property(array(piece, { maxLength: 30, size: "max" }), (pieces) => {
      for (const { amount = 1, query } of parseTypedMeal(pieces.join(""))) {
        expect(query.trim()).not.toBe("");
        expect(Number.isFinite(amount) && amount >= 0).toBe(true);
      }
    }),
    { numRuns: 2000 },
  );
});
