import { fireEvent, screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { YESTERDAY } from "@/tests/support/dates";
import { aFood, aTotalsEntry, eat } from "@/tests/support/diary";
import { fill, settle, tap } from "@/tests/support/user";

const withEntry = () => launchApp({ seed: (tx) => eat(tx, aFood({ kcal: 45 })) });

async function changeAmount(amount) {
  await tap("Pasta salad");
  await fill("Amount", amount);
  await tap("Save");
}

it("is back at 45 kcal after 100 g is edited to 1 g and back", async () => {
  await withEntry();
  await changeAmount("1");
  await changeAmount("100");
  expect(screen.getByRole("heading", { name: "Lunch, 45 kcal" })).toBeVisible();
});

it("moves an entry to another meal and date", async () => {
  const app = await withEntry();
  await tap("Pasta salad");
  await tap("Snacks", "radio");
  await tap("Date, Today");
  await tap("Wednesday 6 January 2027");
  await tap("Save");
  expect(await app.stored("foodEntry")).toMatchObject([{ meal: "snacks", date: YESTERDAY }]);
});

it("deletes an entry", async () => {
  await withEntry();
  await tap("Pasta salad");
  await tap("Delete entry");
  expect(screen.getByRole("heading", { name: "Lunch, Nothing logged" })).toBeVisible();
});

it("brings a deleted entry back with Undo", async () => {
  await withEntry();
  await tap("Pasta salad");
  await tap("Delete entry");
  await tap("Undo");
  expect(screen.getByRole("heading", { name: "Lunch, 45 kcal" })).toBeVisible();
});

it("lets a screen reader delete without swiping", async () => {
  const app = await withEntry();
  fireEvent(screen.getByRole("button", { name: "Pasta salad" }), "accessibilityAction");
  await settle();
  expect(await app.stored("foodEntry")).toEqual([]);
});

it("edits an entry that has only totals", async () => {
  const app = await launchApp({
    seed: (tx) => saveRecords(tx, "foodEntry", [aTotalsEntry({ name: "Buffet", fibreG: 4 })]),
  });
  await tap("Buffet");
  await fill("Calories", "750");
  await tap("Save");
  expect(await app.stored("foodEntry")).toMatchObject([{ name: "Buffet", kcal: 750, fibreG: 4 }]);
});

it("keeps a typed change when Back is taken back", async () => {
  await withEntry();
  await tap("Pasta salad");
  await fill("Amount", "80");
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("80");
});

it("drops a typed change when it is discarded", async () => {
  await withEntry();
  await tap("Pasta salad");
  await fill("Amount", "80");
  await tap("Back");
  await tap("Discard");
  expect(screen.getByRole("heading", { name: "Lunch, 45 kcal" })).toBeVisible();
});
