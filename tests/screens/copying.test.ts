import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { TODAY, YESTERDAY } from "@/tests/support/dates";
import { aFood, eat } from "@/tests/support/diary";
import { tap, wait } from "@/tests/support/user";

let app;

async function loggedToday() {
  const entries = await app.stored("foodEntry");
  return entries
    .filter(({ date }) => date === TODAY)
    .map((entry) => `${entry.meal} ${entry.foodSnapshot.name}`);
}

beforeEach(async () => {
  app = await launchApp({
    async seed(tx) {
      const soup = aFood({ name: "Soup" });
      await eat(tx, aFood({ name: "Oats" }), { date: YESTERDAY, meal: "breakfast" });
      await eat(tx, soup, { date: YESTERDAY });
      await eat(tx, aFood({ name: "Roll" }), { date: YESTERDAY });
      await eat(tx, soup, { meal: "dinner" });
    },
  });
});

async function copyYesterdaysLunchToDinner() {
  await tap(/^Wednesday 6 January/);
  await tap("More for Lunch");
  await tap("Copy meal");
  await tap("Dinner", "radio");
  await tap("Copy");
}

it("copies an entry", async () => {
  await tap(/^Wednesday 6 January/);
  await tap("Roll");
  await tap("Copy entry");
  await tap("Copy");
  expect(await loggedToday()).toEqual(["dinner Soup", "lunch Roll"]);
});

it("copies a meal to another date and meal", async () => {
  await copyYesterdaysLunchToDinner();
  expect(await loggedToday()).toEqual(["dinner Soup", "dinner Soup", "dinner Roll"]);
});

it("removes exactly the copy with Undo", async () => {
  const before = await app.stored("foodEntry");
  await copyYesterdaysLunchToDinner();
  await tap("Undo");
  expect(await app.stored("foodEntry")).toEqual(before);
});

it("copies a day, each entry to its own meal", async () => {
  await tap(/^Wednesday 6 January/);
  await tap("More for Lunch");
  await tap("Copy the whole day");
  await tap("Copy");
  expect(await loggedToday()).toEqual([
    "dinner Soup",
    "breakfast Oats",
    "lunch Soup",
    "lunch Roll",
  ]);
});

it("repeats a meal once when it is tapped twice while storage is slow", async () => {
  app.switches.storageSlow.set(true);
  const repeat = screen.getByRole("button", { name: "Same as yesterday · 200 kcal" });
  fireEvent.press(repeat);
  fireEvent.press(repeat);
  await wait(5000);
  expect(await loggedToday()).toEqual(["dinner Soup", "breakfast Oats"]);
});
