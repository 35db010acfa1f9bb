import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { usRegion } from "@/tests/support/diary";
import { fill, tap, toggle } from "@/tests/support/user";

async function skipToGoals() {
  await tap("Get started");
  await tap("Skip");
  await tap("Skip");
}

it("gives 2000 kcal and 2000 ml when setup is skipped", async () => {
  await launchApp({ fresh: true });
  await tap("Skip setup");
  expect(screen.getByLabelText(/Target 2000/)).toBeVisible();
  expect(screen.getByText("0 / 2000 ml (0%)")).toBeVisible();
});

it("records no weight when none was given", async () => {
  const app = await launchApp({ fresh: true });
  await skipToGoals();
  await tap("Start my diary");
  expect(await app.stored("weightEntry")).toEqual([]);
});

it("uses the suggestions as they were edited", async () => {
  const app = await launchApp({ fresh: true });
  await skipToGoals();
  await fill("Calorie target", "1800");
  await fill("Protein", "30");
  await fill("Carbs", "45");
  await toggle("Automatic water goal");
  await fill("Water goal", "2500");
  await tap("Start my diary");
  expect(await app.stored("goals")).toMatchObject([
    { kcalTarget: 1800, proteinG: 135, carbG: 203, fatG: 50, waterMl: 2500, waterAuto: false },
  ]);
});

it("takes feet, inches and pounds on a US phone", async () => {
  const app = await launchApp({ fresh: true, region: usRegion });
  await tap("Get started");
  await fill("Height, feet", "5");
  await fill("Inches", "10");
  await fill("Weight", "187");
  await tap("Next");
  await tap("Next");
  await tap("Start my diary");
  expect(await app.stored("profile")).toMatchObject([{ heightCm: 177.8, units: "imperial" }]);
  expect(await app.stored("weightEntry")).toMatchObject([{ kg: 84.82 }]);
});

it("converts a typed weight when the units change", async () => {
  await launchApp({ fresh: true });
  await tap("Get started");
  await fill("Weight", "60");
  await tap("Imperial", "radio");
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("132.3");
});

it("explains a two-digit birth year", async () => {
  await launchApp({ fresh: true });
  await tap("Get started");
  await fill("Birth year", "97");
  await tap("Next");
  expect(screen.getByText("Enter 1907 to 2014.")).toBeVisible();
});

it("is not shown again after a restart", async () => {
  const app = await launchApp({ fresh: true });
  await tap("Skip setup");
  await app.restart();
  expect(screen.getByRole("heading", { name: "Today" })).toBeVisible();
});
