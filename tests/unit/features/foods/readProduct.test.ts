import fc from "fast-check";
import { isLoggable, readProduct } from "@/src/features/foods/readProduct";
import { foodSnapshotSchema } from "@/src/records/food";
import { aProduct } from "@/tests/support/packagedFoods";

const foodOf = (fields, language = "en") => readProduct(aProduct(fields), language).food;

it("reads a complete record as a food", () => {
  const nutriments = {
    fiber_100g: 10,
    sugars_100g: "1.1",
    "saturated-fat_100g": 1.2,
    sodium_100g: 0.0428,
  };
  expect(readProduct(aProduct({ brands: "Acme, Acme Foods", nutriments }), "en")).toEqual({
    problems: [],
    food: {
      id: "off-4006381333931",
      source: "database",
      externalCode: "4006381333931",
      name: "Spelt flakes",
      brand: "Acme",
      baseUnit: "g",
      portions: [],
      per100: {
        kcal: 370,
        proteinG: 13,
        carbG: 60,
        fatG: 7,
        fibreG: 10,
        sugarG: 1.1,
        satFatG: 1.2,
        sodiumMg: 42.8,
      },
    },
  });
});

it.each([
  ["kcal", { "energy-kcal_100g": undefined, "energy-kj_100g": 1500 }, 359],
  ["kcal", { "energy-kcal_100g": "", energy_100g: 1500 }, 359],
  ["sodiumMg", { salt_100g: 1.25 }, 500],
  ["carbG", { carbohydrates_100g: undefined, "carbohydrates-total_100g": 68 }, 68],
  ["fibreG", { fiber_100g: "" }, undefined],
  ["fibreG", { fiber_serving: 4 }, undefined],
  ["fibreG", { fiber_prepared_100g: 2 }, undefined],
])("reads %s from %j as %s", (key, nutriments, value) => {
  expect(foodOf({ nutriments }).per100[key]).toBe(value);
});

it("scales a figure given only per serving", () => {
  const fields = { serving_size: "1 cup (40 g)", serving_quantity: "40" };
  expect(foodOf({ ...fields, nutriments: { fiber_serving: 4 } }).per100.fibreG).toBe(10);
});

const servingIn = (unit) => ({ serving_quantity: 15, serving_quantity_unit: unit });

it.each([
  ["ml", { nutrition_data_per: "100ml", product_quantity_unit: "g" }],
  ["ml", { nutrition_data_per: "100g", product_quantity_unit: "ml" }],
  ["g", { product_quantity_unit: "g", ...servingIn("ml") }],
  ["ml", { product_quantity: "0", product_quantity_unit: "g", ...servingIn("ml") }],
  ["g", { nutrition_data_per: "serving", product_quantity_unit: "ml", ...servingIn("g") }],
  ["ml", { quantity: "6 x 33 cl", serving_quantity_unit: "g" }],
  ["ml", { quantity: "12 FL OZ" }],
  ["g", { quantity: "3 lb" }],
  ["g", { quantity: "5 légumes" }],
])("measures in %s given %j", (unit, fields) => {
  expect(foodOf(fields).baseUnit).toBe(unit);
});

it("drops a serving in grams from a food in millilitres", () => {
  expect(foodOf({ nutrition_data_per: "100ml", ...servingIn("g") }).servingSize).toBeUndefined();
});

it.each([
  ["Dinkelflocken", { product_name_de: "Dinkelflocken" }],
  ["Flakes", { product_name: " ", product_name_en: "Flakes", generic_name: "Cereal" }],
  ["Cereal", { product_name: "", generic_name: "Cereal", brands: "Acme" }],
  ["Acme", { product_name: null, brands: ["xx:Acme"] }],
  ['"Best" nuts & seeds', { product_name: "&quot;Best&quot; nuts\n&amp; seeds" }],
])("gives a German phone the name %s", (name, fields) => {
  expect(foodOf(fields, "de").name).toBe(name);
});

it("finds a problem with any JSON that is no product, and never throws", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (raw) => {
      expect(readProduct(raw, "en").problems).not.toEqual([]);
    }),
  );
});

it("passes only a valid food, whatever a record's fields hold", () => {
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.double().map(String),
    fc.nat(200),
    fc.string({ minLength: 300 }),
  );
  const some = (...names) => fc.dictionary(fc.constantFrom(...names), junk, { maxKeys: 3 });
  const fields = some(
    "code",
    "product_name",
    "brands",
    "quantity",
    "serving_quantity",
    "nutriments",
  );
  const figures = some(
    "energy-kcal_100g",
    "fat_100g",
    "fiber_serving",
    "salt_100g",
    "alcohol_100g",
  );
  fc.assert(
    fc.property(fields, figures, (changed, nutriments) => {
      const product = readProduct(
        { ...aProduct({ nutriments, ...servingIn("g") }), ...changed },
        "en",
      );
      fc.pre(isLoggable(product));
      expect(foodSnapshotSchema.safeParse(product.food).error).toBeUndefined();
    }),
  );
});
