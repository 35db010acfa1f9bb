import { screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood } from "@/tests/support/diary";
import { fill, tap } from "@/tests/support/user";

async function openWithFoods(...names) {
  const app = await launchApp({
    seed: (tx) =>
      saveRecords(
        tx,
        "food",
        names.map((name) => aFood({ name })),
      ),
  });
  await tap("Add to Lunch");
  return app;
}

it("finds Müsli by musli", async () => {
  await openWithFoods("Müsli");
  await fill("Search foods", "musli");
  expect(screen.getByText("Müsli")).toBeVisible();
});

it("takes % as just a character", async () => {
  await openWithFoods("100% juice", "1000 island dip");
  await fill("Search foods", "100%");
  expect(screen.getByText("100% juice")).toBeVisible();
  expect(screen.queryByText("1000 island dip")).toBeNull();
});

it("does not search for one character", async () => {
  await openWithFoods("Müsli");
  await fill("Search foods", "m");
  await tap("Results", "tab");
  expect(screen.getByText(/Type at least 2 characters/)).toBeVisible();
});

it("logs to the meal that its title was switched to", async () => {
  const app = await openWithFoods("Müsli");
  await tap("Lunch, change meal");
  await tap("Breakfast", "radio");
  await tap("My Foods", "tab");
  await tap("Log Müsli");
  expect(await app.stored("foodEntry")).toMatchObject([{ meal: "breakfast" }]);
});
