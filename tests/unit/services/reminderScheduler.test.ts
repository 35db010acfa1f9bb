import { createNotificationsStandIn } from "@/dev/standIns/notifications";
import { clock } from "@/src/device/clock";
import { chooseForFood } from "@/src/services/foodChoices";
import { changeGoals } from "@/src/services/goals";
import { changeReminders } from "@/src/services/reminders";
import { createReminderScheduler } from "@/src/services/reminderScheduler";
import { recordSteps } from "@/src/services/steps";
import { saveWeight } from "@/src/services/weights";
import { putRecords, saveRecords, setDeleted } from "@/src/storage/records";
import { wipe } from "@/src/storage/wipe";
import { DAY_MS, HOUR_MS, NOW, TODAY, YESTERDAY } from "@/tests/support/dates";
import { aDrink, aFood, eat, openTestDiary } from "@/tests/support/diary";
import { firedOn, wholeDay } from "@/tests/support/reminders";

const restOfToday = ["13:00", "15:00", "17:00", "19:00", "21:00"];
let database, notifications, scheduler;

async function write(work) {
  await database.write(work);
  await jest.advanceTimersByTimeAsync(1);
}

function firedToday() {
  jest.advanceTimersByTime(DAY_MS);
  return firedOn(notifications, TODAY);
}

const drink = (fields) => write((tx) => saveRecords(tx, "waterEntry", [aDrink(fields)]));

async function deleteAllData() {
  await wipe(database);
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  database = await openTestDiary({ clock });
  notifications = createNotificationsStandIn(clock);
  scheduler = createReminderScheduler(database, { clock, notifications });
  scheduler.follow();
  await write((tx) => saveWeight(tx, { date: TODAY, kg: 60 }));
  await write((tx) => changeReminders(tx, { enabled: true }));
});

it("falls silent when another phone's drink reaches the goal", async () => {
  const synced = aDrink({ ml: 2000, deleted: false, updatedAt: NOW.toISOString() });
  await write((tx) => putRecords(tx, "waterEntry", [synced], { pending: false }));
  expect(firedToday()).toEqual([]);
});

it("falls silent when a food that counts as water reaches the goal", async () => {
  const tea = aFood({ baseUnit: "ml" });
  await write((tx) => chooseForFood(tx, tea, "countsAsWater", true));
  await write((tx) => eat(tx, tea, { amount: 2000 }));
  expect(firedToday()).toEqual([]);
});

it("is not silenced by a drink added to yesterday", async () => {
  await drink({ ml: 2000, date: YESTERDAY });
  expect(firedToday()).toEqual(restOfToday);
});

it.each([
  ["a drink is deleted", (tx) => setDeleted(tx, "waterEntry", ["jug"], true)],
  ["the goal is raised", (tx) => changeGoals(tx, { waterAuto: false, waterMl: 2500 })],
  ["steps raise the goal", (tx) => recordSteps(tx, [{ day: TODAY, steps: 10_000 }])],
])("reminds again when %s", async (_, change) => {
  await drink({ id: "jug", ml: 2000 });
  await write(change);
  expect(firedToday()).toEqual(restOfToday);
});

it("leaves the schedule alone for a drink that does not reach the goal", async () => {
  const schedule = jest.spyOn(notifications, "schedule");
  await drink({ ml: 1990 });
  expect(schedule).not.toHaveBeenCalled();
});

it("follows the local clock when rebuilt in another time zone", async () => {
  global.setTimeZone("America/Los_Angeles");
  await scheduler.rebuild();
  expect(firedToday()).toEqual(wholeDay);
});

it("cancels everything when all data is deleted", async () => {
  await deleteAllData();
  expect(firedToday()).toEqual([]);
});

it.each([
  ["the goal is reached", () => drink({ ml: 2000 })],
  ["all data is deleted", deleteAllData],
])("dismisses a reminder that is showing when %s", async (_, change) => {
  jest.advanceTimersByTime(HOUR_MS);
  expect(notifications.showing.getState()).not.toBeNull();
  await change();
  expect(notifications.showing.getState()).toBeNull();
});
