import { daysIn } from "@/src/features/days/calendar";
import { launchApp } from "@/tests/support/app";
import { DAY_MS, HOUR_MS, TODAY } from "@/tests/support/dates";
import { firedOn, wholeDay } from "@/tests/support/reminders";
import { fill, openSetting, tap, toggle, wait } from "@/tests/support/user";

async function reachGoalAtHalfPastTwo() {
  const app = await launchApp();
  await openSetting("Reminders");
  await toggle("Water reminders");
  app.close();
  await wait(2 * HOUR_MS);
  await app.open();
  await tap("Water", "tab");
  await fill("Custom amount", "2000");
  await tap("Add");
  app.close();
  return app.device.notifications;
}

it("check 9: reaching the goal at 14:30 silences the rest of that day", async () => {
  const notifications = await reachGoalAtHalfPastTwo();
  await wait(12 * HOUR_MS);
  expect(firedOn(notifications, TODAY)).toEqual(["13:00"]);
});

it("check 9: every reminder of the next 30 days fires with the app shut", async () => {
  const notifications = await reachGoalAtHalfPastTwo();
  await wait(31 * DAY_MS);
  const days = daysIn({ from: "2027-01-08", to: "2027-02-06" });
  expect(days.map((day) => firedOn(notifications, day))).toEqual(Array(30).fill(wholeDay));
});
