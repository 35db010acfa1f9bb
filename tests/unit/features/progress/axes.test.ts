import fc from "fast-check";
import { daysIn } from "@/src/features/days/calendar";
import { dayLabels, valueAxis } from "@/src/features/progress/axes";
import { TODAY } from "@/tests/support/dates";
import { daysAgo } from "@/tests/support/progress";

const labelsFor = (dayCount, width) =>
  dayLabels(daysIn({ from: daysAgo(dayCount - 1), to: TODAY }), width / dayCount);
const textsFor = (dayCount, width) => labelsFor(dayCount, width).map(({ text }) => text);

it("steps a value axis in round numbers", () => {
  expect(valueAxis({ min: 0, max: 2140 }).ticks).toEqual([2500, 2000, 1500, 1000, 500, 0]);
});

it("covers any range with at most seven ticks", () => {
  fc.assert(
    fc.property(fc.nat(900), fc.integer({ min: 1, max: 200_000 }), (min, length) => {
      const axis = valueAxis({ min, max: min + length });
      return axis.min <= min && axis.max >= min + length && axis.ticks.length <= 7;
    }),
  );
});

it("names every day of a week on a small phone", () => {
  expect(textsFor(7, 216)).toEqual(["Fri", "Sat", "Sun", "Mon", "Tue", "Wed", "Thu"]);
});

it("dates a month by the week, ending today", () => {
  expect(textsFor(30, 286)).toEqual(["17 Dec", "24 Dec", "31 Dec", "7 Jan"]);
});

it("keeps dates clear of each other at any width", () => {
  fc.assert(
    fc.property(fc.constantFrom(30, 90), fc.integer({ min: 140, max: 1200 }), (dayCount, width) => {
      const [first, second] = labelsFor(dayCount, width);
      return ((second.index - first.index) * width) / dayCount >= 48;
    }),
  );
});
