import { fireEvent, screen, within } from "@testing-library/react-native";
import DayBars from "@/src/components/progress/DayBars";
import { changeGoals } from "@/src/services/goals";
import * as progressService from "@/src/services/progress";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { barsOf, chart, linesOf, touchBar, heightsOf, stacksOf } from "@/tests/support/charts";
import { YESTERDAY } from "@/tests/support/dates";
import { aDrink, usRegion } from "@/tests/support/diary";
import { eatDaily, weighDaily } from "@/tests/support/progress";
import { fill, returnToApp, tap } from "@/tests/support/user";

async function openProgress(seed, options) {
  await launchApp({ seed, ...options });
  await tap("Progress", "tab");
}

const twoDaysOfFood = (tx) =>
  eatDaily(tx, [{ kcal: 2100, proteinG: 90, carbG: 250, fatG: 70 }, { kcal: 400 }]);
const aDrinkYesterday = (tx) =>
  saveRecords(tx, "waterEntry", [aDrink({ date: YESTERDAY, ml: 500 })]);

it("says on each empty chart how to get one", async () => {
  await openProgress();
  expect(screen.getAllByText("Log data to see trends")).toHaveLength(4);
});

it.each([7, 30, 90])("gives each of %i days its place", async (range) => {
  await openProgress(twoDaysOfFood);
  await tap(`${range} days`, "tab");
  expect(within(chart("Calories")).UNSAFE_getByType(DayBars).props.series[0].values).toHaveLength(
    range,
  );
});

it("averages 30 g of fat, a day with 0 g and an unlogged day as 15 g", async () => {
  await openProgress((tx) => eatDaily(tx, [{ fatG: 30 }, { fatG: 0 }, null, null]));
  expect(screen.getByLabelText("Fat, average 15 g over 2 days")).toHaveTextContent(/15 g/);
});

it("stacks a day's macros", async () => {
  await openProgress(twoDaysOfFood);
  expect(stacksOf("Macros")[5]).toEqual([90, 250, 70]);
});

it("marks a macro total that an entry has no figure for", async () => {
  await openProgress(async (tx) => {
    await eatDaily(tx, [{ fatG: 12 }]);
    await eatDaily(tx, [{ kcal: 600 }]);
  });
  expect(screen.getByText("12 g+")).toBeVisible();
});

it("draws water in fluid ounces for someone who uses them", async () => {
  await openProgress(aDrinkYesterday, { region: usRegion });
  expect(heightsOf("Water")[5]).toBe(16.9);
});

it("draws weight in pounds for someone who uses them", async () => {
  await openProgress((tx) => weighDaily(tx, [84.82]), { region: usRegion });
  expect(linesOf("Weight").data2[0].value).toBeCloseTo(187, 1);
});

it("spaces weigh-ins by their dates", async () => {
  await openProgress((tx) => weighDaily(tx, [80, null, null, 79.5, 79.6]));
  const hasDot = linesOf("Weight").data2.map((point) => !point.hideDataPoint);
  expect(hasDot).toEqual([true, false, false, true, true]);
});

it("sums a chart up for screen readers", async () => {
  await openProgress(twoDaysOfFood);
  expect(chart("Calories")).toHaveAccessibleName(
    "Calories chart. Calories on 2 of 7 days, lowest 400 kcal, highest 2100 kcal.",
  );
});

it("shows a weight as soon as it is added", async () => {
  await openProgress((tx) => weighDaily(tx, [80, null, null]));
  await tap("Add weight");
  await fill("Weight", "79.4");
  await tap("Save");
  expect(screen.getByText("Trend: −0.6 kg from 5 Jan to 7 Jan.")).toBeVisible();
});

it("counts a day in the averages once it is over", async () => {
  await openProgress(twoDaysOfFood);
  jest.setSystemTime(new Date("2027-01-08T08:00:00+01:00"));
  await returnToApp();
  expect(screen.getByLabelText("Calories, average 1250 kcal over 2 days")).toBeVisible();
});

describe("a chosen day", () => {
  it("shows its total against the goal that it had", async () => {
    await openProgress(async (tx) => {
      await twoDaysOfFood(tx);
      await changeGoals(tx, { kcalTarget: 1800 });
    });
    await touchBar("Calories", 5);
    expect(chart("Calories")).toHaveAccessibilityValue({
      text: "Yesterday, Eaten 2100 kcal, Budget 2000 kcal",
    });
  });

  it("reads as not logged, not as zero, if it is a gap", async () => {
    await openProgress(twoDaysOfFood);
    await touchBar("Calories", 1);
    expect(chart("Calories")).toHaveAccessibilityValue({ text: /^Sat 2 Jan, Eaten not logged/ });
  });

  it("moves with a screen reader's swipe", async () => {
    await openProgress(twoDaysOfFood);
    fireEvent(chart("Calories"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
    expect(chart("Calories")).toHaveAccessibilityValue({ text: /^Yesterday/ });
  });

  it("leads to its diary", async () => {
    await openProgress(twoDaysOfFood);
    await touchBar("Calories", 5);
    await tap("Open Calories, Yesterday");
    expect(screen.getByRole("heading", { name: "Lunch, 2100 kcal" })).toBeVisible();
  });

  it("leads to its breakdown", async () => {
    await openProgress(twoDaysOfFood);
    await tap("Open Macros, Yesterday");
    expect(screen.getByText("90 / 125 g")).toBeVisible();
  });

  it("leads to its drinks", async () => {
    await openProgress(aDrinkYesterday);
    await tap("Open Water, Yesterday");
    expect(screen.getByText("500 / 2000 ml")).toBeVisible();
  });
});

describe("while another tab is open", () => {
  it("does not read the diary again", async () => {
    const readProgress = jest.spyOn(progressService, "readProgress");
    await openProgress(aDrinkYesterday);
    await tap("Water", "tab");
    await tap("+ Glass");
    expect(readProgress).toHaveBeenCalledTimes(1);
  });

  it("does not draw the same charts again", async () => {
    await openProgress(aDrinkYesterday);
    const drawn = barsOf("Water");
    await tap("Water", "tab");
    await tap("Progress", "tab");
    expect(barsOf("Water")).toBe(drawn);
  });

  it("misses nothing that is logged", async () => {
    await openProgress(aDrinkYesterday);
    await tap("Water", "tab");
    await tap("+ Glass");
    await tap("Progress", "tab");
    expect(heightsOf("Water").slice(-2)).toEqual([500, 250]);
  });
});
