import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { YESTERDAY } from "@/tests/support/dates";
import { aFood, eat } from "@/tests/support/diary";
import { returnToApp, tap, wait } from "@/tests/support/user";

it.each([
  ["Asia/Singapore", "2027-01-07T00:30:00+08:00"],
  ["Asia/Singapore", "2027-01-07T23:30:00+08:00"],
  ["America/Los_Angeles", "2027-01-07T00:30:00-08:00"],
  ["America/Los_Angeles", "2027-01-07T23:30:00-08:00"],
])("opens at the local date in %s at %s", async (zone, moment) => {
  global.setTimeZone(zone);
  jest.setSystemTime(new Date(moment));
  await launchApp();
  expect(screen.getByText("Thu 7 Jan")).toBeVisible();
});

it("keeps a drink on 2 May after a flight from Berlin to Los Angeles", async () => {
  jest.setSystemTime(new Date("2027-05-02T07:00:00+02:00"));
  const app = await launchApp();
  await tap("+ Glass");

  global.setTimeZone("America/Los_Angeles");
  await app.restart();
  await tap(/^Sunday 2 May 2027/);

  expect(screen.getByText("250 / 2000 ml (13%)")).toBeVisible();
});

it("turns to the new day at midnight", async () => {
  jest.setSystemTime(new Date("2027-01-07T23:59:00+01:00"));
  await launchApp();
  await wait(61_000);
  expect(screen.getByText("Fri 8 Jan")).toBeVisible();
});

it("turns to the new day on return to the app", async () => {
  await launchApp();
  jest.setSystemTime(new Date("2027-01-09T08:00:00+01:00"));
  await returnToApp();
  expect(screen.getByText("Sat 9 Jan")).toBeVisible();
});

it("logs to the day chosen in the week strip", async () => {
  const app = await launchApp();
  await tap(/^Wednesday 6 January/);
  await tap("+ Bottle");
  expect(await app.stored("waterEntry")).toMatchObject([{ date: YESTERDAY, ml: 500 }]);
});

it("opens a day of another month from the calendar", async () => {
  await launchApp({ seed: (tx) => eat(tx, aFood(), { date: "2026-12-24" }) });
  await tap("Open calendar");
  await tap("Previous month");
  await tap("Thursday 24 December 2026, has entries");
  expect(screen.getByRole("heading", { name: "Lunch, 200 kcal" })).toBeVisible();
});

it("says plainly how far a day is over its target", async () => {
  await launchApp({ seed: (tx) => eat(tx, aFood(), { amount: 1060 }) });
  expect(screen.getByLabelText(/120 over/)).toBeVisible();
});
