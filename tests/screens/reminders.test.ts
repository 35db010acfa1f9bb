import { fireEvent, screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { DAY_MS, HOUR_MS, TODAY } from "@/tests/support/dates";
import { aDrink, usRegion } from "@/tests/support/diary";
import { firedOn } from "@/tests/support/reminders";
import { fill, openSetting, returnToApp, tap, toggle, wait } from "@/tests/support/user";

async function turnOn(options) {
  const app = await launchApp(options);
  jest.spyOn(app.device.notifications, "askPermission");
  await openSetting("Reminders");
  await toggle("Water reminders");
  return app;
}

async function pickTime(row, time) {
  await tap(row);
  await fill("Time as HH:mm", time);
}

async function firedAfterClosing(app) {
  app.close();
  await wait(DAY_MS);
  return firedOn(app.device.notifications, TODAY);
}

const mainSwitch = () => screen.getByRole("switch", { name: "Water reminders" });
const goalReached = { seed: (tx) => saveRecords(tx, "waterEntry", [aDrink({ ml: 2000 })]) };

it("asks for permission when reminders are turned on", async () => {
  const app = await turnOn();
  expect(app.device.notifications.askPermission).toHaveBeenCalledTimes(1);
  expect(mainSwitch()).toBeChecked();
});

it("says when the next one comes, on the phone's kind of clock", async () => {
  await turnOn({ region: usRegion });
  expect(screen.getByText("Today at 1:00 PM")).toBeVisible();
});

it("names the following reminder once one has passed", async () => {
  await turnOn();
  await wait(HOUR_MS);
  expect(screen.getByText("Today at 15:00")).toBeVisible();
});

it("says that the next one is tomorrow once the goal is reached", async () => {
  await turnOn(goalReached);
  expect(screen.getByText("Tomorrow at 09:00")).toBeVisible();
});

it("keeps reminding past the goal when skipping is off", async () => {
  const app = await turnOn(goalReached);
  await toggle("Skip if goal reached");
  expect(await firedAfterClosing(app)).toEqual(["13:00", "15:00", "17:00", "19:00", "21:00"]);
});

it("runs from 18:00 to 02:00 the next morning", async () => {
  const app = await turnOn();
  await pickTime("Start time", "18:00");
  await pickTime("End time", "02:00");
  expect(await firedAfterClosing(app)).toEqual(["18:00", "20:00", "22:00"]);
  expect(firedOn(app.device.notifications, "2027-01-08")).toEqual(["00:00", "02:00"]);
});

it("fires only the last schedule after three quick changes of the interval", async () => {
  const app = await turnOn({ on: ["notificationsSlow"] });
  for (const minutes of [60, 90, 240]) {
    fireEvent(screen.getByLabelText("Interval slider"), "valueChange", minutes);
    await wait(150);
  }
  await wait(10_000);
  expect(await firedAfterClosing(app)).toEqual(["13:00", "17:00", "21:00"]);
});

it("stops when it is turned off", async () => {
  const app = await turnOn();
  await toggle("Water reminders");
  expect(await firedAfterClosing(app)).toEqual([]);
});

it("turns the switch back and explains when permission is denied", async () => {
  await turnOn({ on: ["notificationsDenied"] });
  expect(mainSwitch()).not.toBeChecked();
  expect(screen.getByText(/Allow notifications for Brimful/)).toBeVisible();
});

it("links to the phone's settings when permission is denied", async () => {
  const app = await turnOn({ on: ["notificationsDenied"] });
  await tap("Open settings");
  expect(app.device.links.opened).toEqual(["settings"]);
});

it("starts on return from allowing notifications", async () => {
  const app = await turnOn({ on: ["notificationsDenied"] });
  app.switches.notificationsDenied.set(false);
  await returnToApp();
  expect(await firedAfterClosing(app)).toHaveLength(5);
});

it("notices on return that permission was withdrawn", async () => {
  const app = await turnOn();
  app.switches.notificationsDenied.set(true);
  await returnToApp();
  expect(mainSwitch()).not.toBeChecked();
  expect(screen.getByRole("alert", { name: "Notifications are turned off" })).toBeVisible();
});

it("offers Retry when the phone refuses the schedule", async () => {
  const app = await turnOn({ on: ["notificationsBroken"] });
  app.switches.notificationsBroken.set(false);
  await tap("Retry");
  expect(await firedAfterClosing(app)).toHaveLength(5);
});

it("stays off, and says so, when the setting cannot be saved", async () => {
  await turnOn({ on: ["storageFull"] });
  expect(mainSwitch()).not.toBeChecked();
  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
});
