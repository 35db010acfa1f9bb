import { screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood, aTotalsEntry, eat } from "@/tests/support/diary";
import { fill, tap } from "@/tests/support/user";

/** 600 g at 200 kcal, so 1200 kcal in all. */
async function startStew() {
  const app = await launchApp({
    seed: (tx) => saveRecords(tx, "food", [aFood({ name: "Zanzibar mix" })]),
  });
  await tap("Search");
  await tap("My Foods", "tab");
  await tap("Create recipe");
  await fill("Name", "Stew");
  await tap("Add ingredient");
  await fill("Search foods", "zanzibar");
  await tap("Zanzibar mix");
  await fill("Amount", "600");
  await tap("Save");
  return app;
}

async function logStew(field, yielded, amount) {
  const app = await startStew();
  await fill(field, yielded);
  await tap("Save");
  await fill("Amount", amount);
  await tap("Save");
  return app;
}

it("gives 375 kcal for 250 g of 1200 kcal cooked down to 800 g", async () => {
  await logStew("Cooked weight", "800", "250");
  expect(screen.getByRole("heading", { name: "Lunch, 375 kcal" })).toBeVisible();
});

it("gives 450 kcal for one and a half of four servings", async () => {
  await logStew("Servings", "4", "1,5");
  expect(screen.getByRole("heading", { name: "Lunch, 450 kcal" })).toBeVisible();
});

it("offers no grams of a dish that was not weighed", async () => {
  await startStew();
  await fill("Servings", "4");
  await tap("Save");
  expect(screen.getByLabelText("Calories, 300 kcal")).toBeVisible();
  expect(screen.queryByRole("radio", { name: "g" })).toBeNull();
});

it("changes no past entry when a recipe is edited", async () => {
  const app = await logStew("Servings", "4", "1");
  await tap("Search");
  await tap("Stew");
  await tap("Edit recipe");
  await tap("Zanzibar mix");
  await fill("Amount", "300");
  await tap("Save");
  await tap("Save");
  expect(screen.getByLabelText("Calories, 150 kcal")).toBeVisible();
  expect(await app.stored("foodEntry")).toMatchObject([{ kcal: 300 }]);
});

it("adds an ingredient with its plus, and logs nothing", async () => {
  const app = await startStew();
  await tap("Add ingredient");
  await tap("My Foods", "tab");
  await tap("Log Zanzibar mix");
  expect(screen.getByText("1400 kcal so far")).toBeVisible();
  expect(await app.stored("foodEntry")).toEqual([]);
});

it("asks for the servings or the cooked weight", async () => {
  await startStew();
  await tap("Save");
  expect(screen.getByText("Enter the servings or the cooked weight.")).toBeVisible();
});

it("refuses a cooked weight that its ingredients cannot fit in", async () => {
  await startStew();
  await fill("Cooked weight", "80");
  await tap("Save");
  expect(screen.getByText("That is too light for these ingredients.")).toBeVisible();
});

it("saves a logged meal, quick add and all, as a recipe with the same calories", async () => {
  await launchApp({
    async seed(tx) {
      await eat(tx, aFood({ kcal: 200 }));
      await saveRecords(tx, "foodEntry", [aTotalsEntry({ kcal: 1800 })]);
    },
  });
  await tap("More for Lunch");
  await tap("Save as recipe");
  await fill("Name", "Feast");
  await tap("Save");

  await tap("Add to Dinner");
  await tap("My Foods", "tab");
  await tap("Log Feast");

  expect(screen.getByText("2000 kcal so far")).toBeVisible();
});

it("takes several ingredients typed in one line", async () => {
  await startStew();
  await tap("Add ingredient");
  await fill("Search foods", "2 eggs and 200ml milk");
  await tap("Add 2 ingredients · 269 kcal");
  expect(screen.getByText("1469 kcal")).toBeVisible();
});
