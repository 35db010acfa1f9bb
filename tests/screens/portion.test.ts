import { fireEvent, screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood, usRegion } from "@/tests/support/diary";
import { fill, tap, wait } from "@/tests/support/user";

async function openPortion(food = aFood(), options = {}) {
  const app = await launchApp({ ...options, seed: (tx) => saveRecords(tx, "food", [food]) });
  await tap("Add to Lunch");
  await tap("My Foods", "tab");
  await tap(food.name);
  return app;
}

it("opens with the whole amount selected, so that typing replaces it", async () => {
  await openPortion();
  fireEvent(screen.getByLabelText("Amount"), "focus");
  expect(screen.getByLabelText("Amount").props).toMatchObject({
    autoFocus: true,
    selection: { start: 0, end: 3 },
  });
});

it("reads an amount of 12,5 as 12.5", async () => {
  const app = await openPortion();
  await fill("Amount", "12,5");
  await tap("Save");
  expect(await app.stored("foodEntry")).toMatchObject([{ amount: 12.5, kcal: 25 }]);
});

it.each([
  [".", "Use digits only, such as 12.5."],
  ["-3", "Use digits only, such as 12.5."],
  ["1e3", "Use digits only, such as 12.5."],
  ["", "Enter a number."],
])("refuses an amount of '%s' beside the field, and saves nothing", async (typed, message) => {
  const app = await openPortion();
  await fill("Amount", typed);
  await tap("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue(typed);
  expect(await app.stored("foodEntry")).toEqual([]);
});

it("gives 4 kcal for 1 g of a 400 kcal food, and 113 once the unit is oz", async () => {
  await openPortion(aFood({ kcal: 400 }), { region: usRegion });
  await fill("Amount", "1");
  expect(screen.getByLabelText("Calories, 4 kcal")).toBeVisible();
  await tap("oz", "radio");
  expect(screen.getByLabelText("Calories, 113 kcal")).toBeVisible();
});

it("turns a suggested single slice into 100 g, not 1 g", async () => {
  await openPortion(aFood({ portions: [{ label: "slice", amount: 40 }] }));
  await tap("g", "radio");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("100");
});

it("converts servings through the serving size", async () => {
  await openPortion(aFood({ servingSize: 30 }));
  await fill("Amount", "2");
  await tap("Save");
  expect(screen.getByRole("button", { name: "2 × serving (60 g)" })).toHaveTextContent(/120 kcal/);
});

it("logs to the meal chosen on it", async () => {
  await openPortion();
  await tap("Dinner", "radio");
  await tap("Save");
  expect(screen.getByRole("heading", { name: "Dinner, 200 kcal" })).toBeVisible();
});

it("logs 185 kcal both times when 50 g of a 370 kcal food is repeated from Recent", async () => {
  const app = await openPortion(aFood({ kcal: 370 }));
  await fill("Amount", "50");
  await tap("Save");
  await tap("Add to Lunch");
  await tap("Pasta salad");
  await tap("Save");
  expect(await app.stored("foodEntry")).toMatchObject([{ kcal: 185 }, { kcal: 185 }]);
});

it("logs one entry when Save is tapped twice while storage is slow", async () => {
  const app = await openPortion(aFood(), { on: ["storageSlow"] });
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  await wait(100);
  fireEvent.press(save);
  await wait(10_000);
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("says when a save fails, and keeps what was typed", async () => {
  await openPortion(aFood(), { on: ["storageFull"] });
  await fill("Amount", "150");
  await tap("Save");
  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("150");
});

it("saves on the next try once there is space", async () => {
  const app = await openPortion(aFood(), { on: ["storageFull"] });
  await tap("Save");
  app.switches.storageFull.set(false);
  await tap("Save");
  expect(await app.stored("foodEntry")).toHaveLength(1);
});
