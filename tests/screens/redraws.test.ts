import { screen } from "@testing-library/react-native";
import MealCard from "@/src/components/diary/MealCard";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { tap } from "@/tests/support/user";

jest.mock("@/src/components/diary/MealCard", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("@/src/components/diary/MealCard").default),
}));

it("redraws no meal card for a glass of water", async () => {
  await launchApp({ seed: (tx) => eat(tx, aFood()) });
  const drawnAtLaunch = MealCard.mock.calls.length;

  await tap("+ Glass");

  expect(screen.getByText("250 / 2000 ml (13%)")).toBeVisible();
  expect(drawnAtLaunch).toBeGreaterThan(0);
  expect(MealCard).toHaveBeenCalledTimes(drawnAtLaunch);
});
