import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { fill, tap } from "@/tests/support/user";

async function searchFor(text) {
  await tap("Add to Lunch");
  await fill("Search foods", text);
}

it("logs a medium banana with one tap", async () => {
  const app = await launchApp();
  await searchFor("banana");
  await tap("Log Banana");
  expect(await app.stored("foodEntry")).toMatchObject([
    { foodId: "usda-09040", grams: 118, kcal: 105 },
  ]);
});

it("shows USDA's description on Portion", async () => {
  await launchApp();
  await searchFor("rocket");
  await tap(/^Rocket/);
  expect(screen.getByText(/Arugula, raw/)).toBeVisible();
});

it("shows a few foods until more are asked for", async () => {
  await launchApp();
  await searchFor("rice");
  expect(screen.queryByText("Rice flour, brown")).toBeNull();
  await tap("More everyday foods");
  expect(screen.getByText("Rice flour, brown")).toBeVisible();
});

it("lists a food once when it is also a recent one", async () => {
  const app = await launchApp();
  await searchFor("banana");
  await tap("Log Banana");
  await app.restart();
  await searchFor("banana");
  expect(screen.getAllByRole("button", { name: "Log Banana" })).toHaveLength(1);
});

it("shows everyday foods offline only when asked", async () => {
  await launchApp({ on: ["offline"] });
  await searchFor("oat");
  expect(screen.queryByText("Oats, dry")).toBeNull();
  await tap("Search everyday foods");
  expect(screen.getByText("Oats, dry")).toBeVisible();
});

it("remembers that they were asked for offline", async () => {
  const app = await launchApp({ on: ["offline"] });
  await searchFor("oat");
  await tap("Search everyday foods");
  await app.restart();
  await searchFor("banana");
  expect(screen.getByText("Banana")).toBeVisible();
});
