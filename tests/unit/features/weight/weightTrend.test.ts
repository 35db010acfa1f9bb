import fc from "fast-check";
import { shiftDay } from "@/src/features/days/calendar";
import { weightTrend } from "@/src/features/weight/weightTrend";

const dateOf = (day) => shiftDay("2027-01-01", day);
const weighIn = (day, kg) => ({ date: dateOf(day), kg });

it("is the weight itself when there is only one", () => {
  expect(weightTrend([weighIn(0, 80)])).toEqual({ "2027-01-01": 80 });
});

it("runs from the first weigh-in to the last", () => {
  const trend = weightTrend([weighIn(0, 80), weighIn(2, 79)]);
  expect(Object.keys(trend)).toEqual(["2027-01-01", "2027-01-02", "2027-01-03"]);
});

it("follows a steady loss without lag, however uneven the weigh-ins", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(100), { minLength: 1 }), (days) => {
      const weighIns = days.sort((a, b) => a - b).map((day) => weighIn(day, 90 - day / 14));
      const trend = weightTrend(weighIns);
      weighIns.forEach(({ date, kg }) => expect(trend[date]).toBeCloseTo(kg));
    }),
  );
});

it("moves by less than 0.2 kg for one day that is 2 kg heavier", () => {
  const weighIns = Array.from({ length: 30 }, (_, day) => weighIn(day, day === 15 ? 82 : 80));
  expect(Math.max(...Object.values(weightTrend(weighIns)))).toBeLessThan(80.2);
});
