import { daysIn, monthOf, msUntilMidnight, weekOf } from "@/src/features/days/calendar";

const HOUR = 3_600_000;

it.each([
  ["2027-03-28T00:00:00+01:00", 23],
  ["2027-10-31T00:00:00+02:00", 25],
])("knows that the day from %s has %i hours", (start, hours) => {
  expect(msUntilMidnight(new Date(start))).toBe(hours * HOUR);
});

it("lists each date once across a change of the clocks", () => {
  expect(daysIn({ from: "2027-03-27", to: "2027-03-29" })).toEqual([
    "2027-03-27",
    "2027-03-28",
    "2027-03-29",
  ]);
});

it.each([
  [1, "2026-12-28"],
  [0, "2027-01-03"],
  [6, "2027-01-02"],
])("starts the week on weekday %i", (firstWeekday, from) => {
  expect(weekOf("2027-01-03", firstWeekday).from).toBe(from);
});

it("ends a leap February on the 29th", () => {
  expect(monthOf("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});
