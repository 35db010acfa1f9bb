import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { fill, openSetting, tap } from "@/tests/support/user";

it("check 1: onboarding as a moderately active woman of 30 gives 2046 kcal and an empty day", async () => {
  await launchApp({ fresh: true });

  await tap("Get started");
  await tap("Female", "radio");
  await fill("Birth year", "1997");
  await fill("Height", "165");
  await fill("Weight", "60");
  await tap("Next");
  await tap("Moderate", "radio");
  await tap("Maintain", "radio");
  await tap("Next");
  await tap("Start my diary");

  expect(screen.getByLabelText(/2046 remaining. Target 2046, eaten 0/)).toBeVisible();
  expect(screen.getAllByText("Nothing logged")).toHaveLength(4);
});

it("check 2: 150 g of a custom food at 200 kcal gives lunch 300 kcal and leaves 1700", async () => {
  await launchApp();

  await tap("Add to Lunch");
  await tap("Create food");
  await fill("Name", "Pasta salad");
  await fill("Calories", "200");
  await tap("Save");
  await fill("Amount", "150");
  await tap("Save");

  expect(screen.getByRole("heading", { name: "Lunch, 300 kcal" })).toBeVisible();
  expect(screen.getByLabelText(/1700 remaining/)).toBeVisible();
});

it("check 3: editing a food's calories leaves its past entry at 300 kcal", async () => {
  const app = await launchApp({ seed: (tx) => eat(tx, aFood({ kcal: 200 }), { amount: 150 }) });

  await tap("Add to Lunch");
  await tap("My Foods", "tab");
  await tap("Pasta salad");
  await tap("Edit food");
  await fill("Calories", "100");
  await tap("Save");
  expect(screen.getByText(/Per 100 g: 100 kcal/)).toBeVisible();
  await app.restart();

  expect(screen.getByRole("button", { name: "Pasta salad" })).toHaveTextContent(/300 kcal/);
});

it("check 4: three glasses show 750 / 2000 ml (38%)", async () => {
  await launchApp();

  await tap("+ Glass");
  await tap("+ Glass");
  await tap("+ Glass");

  expect(screen.getByText("750 / 2000 ml (38%)")).toBeVisible();
});

it("check 5: a weight of 80 kg after 60 raises the water goal from 2000 to 2650 ml", async () => {
  await launchApp({ answers: { person: { weightKg: 60, activityLevel: "moderate" } } });
  expect(screen.getByText("0 / 2000 ml (0%)")).toBeVisible();

  await openSetting("Add weight");
  await fill("Weight", "80");
  await tap("Save");
  await tap("Today", "tab");

  expect(screen.getByText("0 / 2650 ml (0%)")).toBeVisible();
});
