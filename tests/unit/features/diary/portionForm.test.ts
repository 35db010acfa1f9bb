import * as fc from "fast-check";
import { measureOut } from "@/src/features/diary/entries";
import { portionForm } from "@/src/features/diary/portionForm";
import { createFormats } from "@/src/features/numbers/formats";
import { helpingSchema } from "@/src/records/food";
import { TODAY } from "@/tests/support/dates";
import { aFood, englishRegion } from "@/tests/support/diary";

function read(food, amount, unit) {
  const start = { amount: 1, unit, meal: "lunch", date: TODAY };
  return portionForm(food, start, createFormats("metric", englishRegion)).schema.safeParse({
    ...start,
    amount,
  });
}

it.each(["0", "5000.1"])("refuses %s g", (amount) => {
  expect(read(aFood(), amount, "g").error.issues).toMatchObject([
    { message: "Enter more than 0, up to 5000 g." },
  ]);
});

it("gives the limit in the chosen unit", () => {
  expect(read(aFood(), "200", "oz").error.issues).toMatchObject([
    { message: "Enter more than 0, up to 176.36 oz." },
  ]);
});

it("accepts only what can be stored", () => {
  const thousandths = fc.integer({ min: 1, max: 5_000_000 }).map((count) => count / 1000);
  fc.assert(
    fc.property(thousandths, thousandths, (servingSize, amount) => {
      const food = aFood({ servingSize });
      const { data } = read(food, amount.toFixed(4), "serving");
      fc.pre(data !== undefined);
      expect(helpingSchema.safeParse(measureOut(food.id, food, data)).error).toBeUndefined();
    }),
  );
});
