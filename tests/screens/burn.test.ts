import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { eatDaily, weighDaily } from "@/tests/support/progress";
import { tap } from "@/tests/support/user";

/** 2000 kcal a day while losing 0.5 kg a week. */
async function openAfter(dayCount) {
  const app = await launchApp({
    async seed(tx) {
      const weights = Array.from({ length: dayCount }, (_, day) => 80 - (day * 0.5) / 7);
      await eatDaily(tx, Array(dayCount).fill({ kcal: 2000 }));
      await weighDaily(tx, weights);
    },
  });
  await tap("Progress", "tab");
  return app;
}

it("shows the measured burn as a range", async () => {
  await openAfter(30);
  expect(screen.getByText("2500 – 2600")).toBeVisible();
});

it("says that the burn assumes complete logs", async () => {
  await openAfter(30);
  expect(screen.getByText(/assumes that each logged day is complete/)).toBeVisible();
});

it("leaves the target alone", async () => {
  const app = await openAfter(30);
  expect(await app.stored("goals")).toMatchObject([{ kcalTarget: 2000 }]);
});

it("says what is missing until there is enough", async () => {
  await openAfter(15);
  expect(screen.getByLabelText("Days of food logged, 6 more")).toBeVisible();
  expect(screen.getByLabelText("Weigh-ins, Enough")).toBeVisible();
  expect(screen.getByLabelText("Days that weigh-ins span, 7 more")).toBeVisible();
});
