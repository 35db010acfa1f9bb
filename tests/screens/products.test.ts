import { screen } from "@testing-library/react-native";
import { sampleCodes } from "@/dev/sample/products";
import { launchApp } from "@/tests/support/app";
import { aProduct } from "@/tests/support/packagedFoods";
import { scan } from "@/tests/support/scanner";
import { fill, tap } from "@/tests/support/user";

async function scanSample(name) {
  const app = await launchApp();
  await scan(app, sampleCodes[name]);
  return app;
}

async function scanProduct(fields) {
  const app = await launchApp();
  const product = aProduct(fields);
  app.device.http.products.push(product);
  await scan(app, product.code);
  return app;
}

it("shows 359 kcal for a product with only 1500 kJ", async () => {
  await scanProduct({ nutriments: { "energy-kcal_100g": undefined, "energy-kj_100g": 1500 } });
  expect(screen.getByLabelText("Calories, 359 kcal")).toBeVisible();
});

it("asks for the energy of a product that has none", async () => {
  await scanProduct({ nutriments: { "energy-kcal_100g": undefined } });
  expect(screen.getByText("The database has no figure for: calories.")).toBeVisible();
});

it("logs a true 0 kcal", async () => {
  const nutriments = {
    "energy-kcal_100g": 0,
    proteins_100g: 0,
    carbohydrates_100g: 0,
    fat_100g: 0,
  };
  const app = await scanProduct({ nutriments });
  await tap("Save");
  expect(await app.stored("foodEntry")).toMatchObject([{ kcal: 0 }]);
});

it("offers an oil labelled per 100 ml in ml, and not in grams", async () => {
  const nutriments = {
    "energy-kcal_100g": 824,
    proteins_100g: 0,
    carbohydrates_100g: 0,
    fat_100g: 92,
  };
  await scanProduct({ nutrition_data_per: "100ml", nutriments });
  expect(screen.getByText(/Per 100 ml: 824 kcal/)).toBeVisible();
  expect(screen.queryByRole("radio", { name: "g" })).toBeNull();
});

it("opens a doubtful product in the editor, filled in and with the doubt named", async () => {
  await scanSample("doubtful");
  expect(screen.getByText("The calories don't match the protein, carbs and fat.")).toBeVisible();
  expect(screen.getByLabelText("Carbs")).toHaveDisplayValue("68");
});

it("does not fill in figures that are for the prepared product", async () => {
  await scanSample("preparedOnly");
  expect(screen.getByText(/only for the prepared product/)).toBeVisible();
  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("");
});

it("does not save a product's missing macro as 0", async () => {
  const app = await scanSample("lacksCarbs");
  await tap("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number.");
  expect(await app.stored("food")).toEqual([]);
});

it("opens the corrected copy at the next scan", async () => {
  const app = await scanSample("doubtful");
  await fill("Calories", "480");
  await tap("Save");
  await app.restart();
  await scan(app, sampleCodes.doubtful);
  expect(screen.getByText(/Per 100 g: 480 kcal/)).toBeVisible();
});

it("lists only the corrected copy of a product that was logged before", async () => {
  const app = await scanSample("known");
  await tap("Save");
  await scan(app, sampleCodes.known);
  await tap("Edit food");
  await fill("Calories", "400");
  await tap("Save");
  await app.restart();
  await tap("Add to Lunch");
  await fill("Search foods", "jumbo oat");
  expect(screen.getByRole("button", { name: "Jumbo oat flakes" })).toHaveTextContent(/160 kcal/);
});

it("links to the provider from a product", async () => {
  const { device } = await scanSample("known");
  await tap(/Open Food Facts/, "link");
  expect(device.links.opened).toEqual(["https://world.openfoodfacts.org"]);
});
