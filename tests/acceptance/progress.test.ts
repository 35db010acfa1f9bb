import { launchApp } from "@/tests/support/app";
import { heightsOf } from "@/tests/support/charts";
import { aFood, eat } from "@/tests/support/diary";
import { daysAgo } from "@/tests/support/progress";
import { tap } from "@/tests/support/user";

it("check 10: seven days of logs give seven calorie bars that match the daily totals", async () => {
  await launchApp({
    async seed(tx) {
      const food = aFood({ kcal: 200 });
      for (const [index, amount] of [600, 750, 525, 810, 700, 655, 100].entries()) {
        const date = daysAgo(6 - index);
        await eat(tx, food, { date, meal: "breakfast", amount: 250 });
        await eat(tx, food, { date, meal: "dinner", amount });
      }
    },
  });

  await tap("Progress", "tab");
  await tap("7 days", "tab");

  expect(heightsOf("Calories")).toEqual([1700, 2000, 1550, 2120, 1900, 1810, 700]);
});
