import { fireEvent, screen } from "@testing-library/react-native";
import { defaultGoals } from "@/src/features/goals/suggestTargets";
import { launchApp } from "@/tests/support/app";
import { YESTERDAY } from "@/tests/support/dates";
import { aFood, eat, germanRegion, usRegion } from "@/tests/support/diary";
import { fill, openSetting, tap, toggle } from "@/tests/support/user";

const woman = {
  sex: "female",
  birthYear: 1997,
  heightCm: 165,
  weightKg: 60,
  activityLevel: "moderate",
};

it.each([
  ["German", germanRegion],
  ["US", usRegion],
])("changes nothing when goals are saved untouched on a %s phone", async (_, region) => {
  const targets = { ...defaultGoals, proteinG: 131, waterAuto: false, waterMl: 2222 };
  const app = await launchApp({ region, answers: { targets } });
  const before = await app.stored("goals");
  await openSetting("Goals");
  await tap("Save");
  expect(await app.stored("goals")).toEqual(before);
});

it("changes nothing when the profile is saved untouched in feet and inches", async () => {
  const app = await launchApp({ region: usRegion, answers: { person: woman } });
  const before = await app.stored("profile");
  await openSetting("Profile");
  await tap("Save");
  expect(await app.stored("profile")).toEqual(before);
});

it("applies a new target from today on, and leaves yesterday's", async () => {
  await launchApp({
    answers: { targets: { ...defaultGoals, kcalTarget: 2200 } },
    seed: (tx) => eat(tx, aFood(), { amount: 1050, date: YESTERDAY }),
  });
  await openSetting("Goals");
  await fill("Calorie target", "1800");
  await tap("Save");
  await tap("Today", "tab");

  await tap(/^Wednesday 6 January/);
  expect(screen.getByLabelText(/100 remaining. Target 2200/)).toBeVisible();
  await tap(/^Friday 8 January/);
  expect(screen.getByLabelText(/Target 1800/)).toBeVisible();
});

it("refuses macro percentages that do not total 100", async () => {
  await launchApp();
  await openSetting("Goals");
  await fill("Protein", "40");
  await tap("Save");
  expect(screen.getByText("The three add up to 115%. Make them total 100%.")).toBeVisible();
});

it("drops that message once another macro makes up the total", async () => {
  await launchApp();
  await openSetting("Goals");
  await fill("Protein", "40");
  await tap("Save");
  await fill("Carbs", "35");
  expect(screen.queryByRole("alert")).toBeNull();
});

it("moves the typed target with its slider", async () => {
  await launchApp();
  await openSetting("Goals");
  fireEvent(screen.getByLabelText("Calorie target slider"), "valueChange", 2350);
  expect(await screen.findByDisplayValue("2350")).toBeVisible();
});

it("uses a manual water goal", async () => {
  await launchApp({ answers: { person: woman } });
  await openSetting("Goals");
  await toggle("Automatic water goal");
  await fill("Water goal", "3,000");
  await tap("Save");
  await tap("Today", "tab");
  expect(screen.getByText("0 / 3000 ml (0%)")).toBeVisible();
});

it("offers the profile's suggestion without applying it", async () => {
  await launchApp({ answers: { person: woman } });
  await openSetting("Goals");
  expect(screen.getByLabelText("Calorie target")).toHaveDisplayValue("2000");
  await tap("Use it");
  expect(screen.getByLabelText("Calorie target")).toHaveDisplayValue("2046");
});

it("raises the water goal from today on when the profile becomes active", async () => {
  await launchApp({ answers: { person: woman } });
  await openSetting("Profile");
  await tap("Active", "radio");
  await tap("Save");
  await tap("Today", "tab");
  expect(screen.getByText("0 / 2500 ml (0%)")).toBeVisible();
});

it("shows water in fluid ounces once the units are imperial", async () => {
  await launchApp();
  await tap("Settings", "tab");
  await tap("Imperial", "radio");
  await tap("Today", "tab");
  expect(screen.getByText("0 / 67.6 fl oz (0%)")).toBeVisible();
});
