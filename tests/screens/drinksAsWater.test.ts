import { screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { heightsOf } from "@/tests/support/charts";
import { aFood } from "@/tests/support/diary";
import { fill, tap, toggle } from "@/tests/support/user";

beforeEach(async () => {
  await launchApp({
    seed: (tx) => saveRecords(tx, "food", [aFood({ name: "Latte", baseUnit: "ml" })]),
  });
  await tap("Search");
  await tap("My Foods", "tab");
  await tap("Latte");
  await fill("Amount", "300");
  await toggle("Count toward water");
  await tap("Save");
});

it("counts toward the day's water", () => {
  expect(screen.getByText("300 / 2000 ml (15%)")).toBeVisible();
});

it("shows in the Water list", async () => {
  await tap("Water", "tab");
  expect(screen.getByRole("button", { name: "Latte" })).toHaveTextContent(/300 ml/);
});

it("is remembered for that food", async () => {
  await tap("Search");
  await tap("Log Latte");
  await tap("Back");
  expect(screen.getByText("600 / 2000 ml (30%)")).toBeVisible();
});

it("follows a change of the entry's amount", async () => {
  await tap("Latte");
  await fill("Amount", "200");
  await tap("Save");
  expect(screen.getByText("200 / 2000 ml (10%)")).toBeVisible();
});

it("can be turned off for one entry", async () => {
  await tap("Latte");
  await toggle("Count toward water");
  await tap("Save");
  expect(screen.getByText("0 / 2000 ml (0%)")).toBeVisible();
});

it("is part of the water chart", async () => {
  await tap("Progress", "tab");
  expect(heightsOf("Water").at(-1)).toBe(300);
});
