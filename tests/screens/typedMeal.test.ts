import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { fill, tap } from "@/tests/support/user";

async function typeMeal(text, options) {
  const app = await launchApp(options);
  await tap("Add to Breakfast");
  await fill("Search foods", text);
  return app;
}

it("logs three new foods with their amounts in three actions", async () => {
  const app = await typeMeal("2 eggs, 1 slice toast and 200ml milk");
  await tap("Log 3 foods · 333 kcal");
  expect(await app.stored("foodEntry")).toMatchObject([
    { meal: "breakfast", foodSnapshot: { name: "Egg" }, grams: 100, kcal: 143 },
    { meal: "breakfast", foodSnapshot: { name: "Toast, white" }, grams: 22, kcal: 64 },
    { meal: "breakfast", foodSnapshot: { name: "Milk, whole" }, grams: 200, kcal: 126 },
  ]);
});

it("works offline without being asked", async () => {
  const app = await typeMeal("2 eggs", { on: ["offline"] });
  await tap(/^Log 1 food/);
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("logs nothing while a part is unmatched", async () => {
  await typeMeal("2 eggs and 1 zorblax");
  expect(screen.getByText("“zorblax”")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Log \d/ })).toBeNull();
});

it("logs the rest once an unmatched part is left out", async () => {
  const app = await typeMeal("2 eggs and 1 zorblax");
  await tap("Leave out “zorblax”");
  await tap(/^Log 1 food/);
  expect(await app.stored("foodEntry")).toMatchObject([{ kcal: 143 }]);
});

it("logs the food that a part was changed to", async () => {
  const app = await typeMeal("2 eggs");
  await tap("Egg, change food");
  await tap(/^Egg, fried/, "radio");
  await tap(/^Log 1 food/);
  expect(await app.stored("foodEntry")).toMatchObject([
    { foodSnapshot: { name: "Egg, fried" }, amount: 2 },
  ]);
});

it("takes another unit and amount for a unit that the food lacks", async () => {
  const app = await typeMeal("a bowl of rice");
  await tap(/^Choose a unit/);
  await tap("g", "radio");
  await fill("Amount of Rice, white, cooked", "200");
  await tap(/^Log 1 food/);
  expect(await app.stored("foodEntry")).toMatchObject([{ grams: 200, kcal: 260 }]);
});

it("keeps a change while more of the meal is typed", async () => {
  await typeMeal("2 eggs");
  await fill("Amount of Egg", "3");
  await fill("Search foods", "toast, 2 eggs");
  expect(screen.getByLabelText("Amount of Egg")).toHaveDisplayValue("3");
});

it("forgets a change when the field is cleared", async () => {
  await typeMeal("2 eggs");
  await fill("Amount of Egg", "3");
  await tap("Clear search");
  await fill("Search foods", "2 eggs");
  expect(screen.getByLabelText("Amount of Egg")).toHaveDisplayValue("2");
});

it("goes back to a plain search when asked", async () => {
  await typeMeal("egg and bacon");
  await tap("Search for this as one food");
  expect(screen.getByText("Fast foods, biscuit, with egg and bacon")).toBeVisible();
});

it("refuses a text that is too long to be a meal", async () => {
  await typeMeal("2 eggs, ".repeat(60));
  expect(screen.getByText(/at most 400 characters/)).toBeVisible();
});
