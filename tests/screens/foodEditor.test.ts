import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { fill, tap } from "@/tests/support/user";

async function startBread() {
  const app = await launchApp();
  await tap("Add to Lunch");
  await tap("Create food");
  await fill("Name", "Bread");
  await fill("Calories", "250");
  return app;
}

async function editLoggedFood(fields) {
  await launchApp({ seed: (tx) => eat(tx, aFood(fields)) });
  await tap("Add to Lunch");
  await tap("Pasta salad");
  await tap("Edit food");
}

async function deleteLoggedFood() {
  await editLoggedFood();
  await tap("Delete food");
}

it("offers a new food's named portion", async () => {
  await startBread();
  await tap("Add a portion");
  await fill("Portion 1 name", "slice");
  await fill("Portion 1 size", "40");
  await tap("Save");
  expect(screen.getByRole("radio", { name: "slice (40 g)" })).toBeChecked();
  expect(screen.getByLabelText("Calories, 100 kcal")).toBeVisible();
});

it("keeps fibre that was left blank unknown", async () => {
  await startBread();
  await tap("Save");
  expect(screen.getByLabelText("Fibre, Not known")).toBeVisible();
});

it("refuses more than 900 kcal per 100 g", async () => {
  const app = await startBread();
  await fill("Calories", "901");
  await tap("Save");
  expect(screen.getByText("Enter 0 to 900 kcal.")).toBeVisible();
  expect(await app.stored("food")).toEqual([]);
});

it("takes a deleted food off the lists", async () => {
  await deleteLoggedFood();
  expect(screen.getByText("No recent foods")).toBeVisible();
});

it("keeps the entries of a deleted food", async () => {
  await deleteLoggedFood();
  await tap("Back");
  expect(screen.getByRole("heading", { name: "Lunch, 200 kcal" })).toBeVisible();
});

it("takes a label printed per serving, in kJ and with salt", async () => {
  const app = await startBread();
  await fill("Serving size", "40");
  await tap("Per serving", "radio");
  await tap("kJ", "radio");
  await tap("Salt", "radio");
  await fill("Energy", "418.4");
  await fill("Salt", "0.4");
  await tap("Save");
  expect(await app.stored("food")).toMatchObject([{ per100: { kcal: 250, sodiumMg: 400 } }]);
});

it("restates a food's sodium when its label is switched to salt", async () => {
  await editLoggedFood({ per100: { sodiumMg: 40 } });
  await tap("Salt", "radio");
  expect(screen.getByLabelText("Salt")).toHaveDisplayValue("0.1");
});

it("keeps a food's figures per 100 until its serving has a size", async () => {
  await editLoggedFood({ kcal: 200 });
  await tap("Per serving", "radio");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter the serving size first.");
  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("200");
});

it("restates a food's figures for its serving", async () => {
  await editLoggedFood({ kcal: 200 });
  await fill("Serving size", "40");
  await tap("Per serving", "radio");
  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("80");
});
