import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { tap } from "@/tests/support/user";

beforeEach(async () => {
  await launchApp({
    async seed(tx) {
      await eat(tx, aFood({ per100: { fibreG: 6 } }));
      await eat(tx, aFood({ name: "Stew" }));
    },
  });
  await tap(/^Nutrition breakdown/);
});

it("shows a nutrient against its reference amount", () => {
  expect(screen.getByText("6 / 28 g")).toBeVisible();
});

it("shows each macro's share of the calories", () => {
  expect(screen.getByLabelText("Carbs, 49%")).toBeVisible();
});

it("says when some entries lack a nutrient", () => {
  expect(screen.getByText("1 entry has no figure for this")).toBeVisible();
});

it("shows a nutrient that no entry knows as unknown, not zero", () => {
  expect(screen.getByText("– / 2300 mg")).toBeVisible();
});

it("names a food under each nutrient that it gave", () => {
  // Both have calories and three macros. Only the salad has fibre.
  expect(screen.getAllByText("Stew")).toHaveLength(4);
  expect(screen.getAllByText("Pasta salad")).toHaveLength(5);
});
