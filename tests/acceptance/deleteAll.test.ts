import { screen } from "@testing-library/react-native";
import { reminderSettings } from "@/src/records/reminderSettings";
import { saveSetting } from "@/src/storage/phoneSettings";
import { saveRecords } from "@/src/storage/records";
import { deleteAllData, launchSignedIn } from "@/tests/support/account";
import { launchApp } from "@/tests/support/app";
import { DAY_MS } from "@/tests/support/dates";
import { aFood, eat, openTestDiary } from "@/tests/support/diary";
import { openSetting, tap, wait } from "@/tests/support/user";
import { diaryOnDisk, everyRow } from "@/tests/support/wiped";

const seed = (tx) => eat(tx, aFood());
const onboarding = () => screen.getByRole("button", { name: "Get started" });

it("check 12: signed out, Delete all data returns to onboarding with nothing stored", async () => {
  const app = await launchApp({ seed });
  await deleteAllData();
  expect(onboarding()).toBeVisible();
  expect(await everyRow(app.database)).toEqual([]);
});

it("check 12: signed in, it deletes the account as well", async () => {
  const app = await launchSignedIn({ seed });
  await deleteAllData("delete ");
  expect(onboarding()).toBeVisible();
  expect(await everyRow(app.database)).toEqual([]);
  expect(app.server.accounts.size).toBe(0);
});

it("leaves no food's name in the database files, not even an earlier one", async () => {
  const { sqlite, filesHold } = diaryOnDisk();
  const database = await openTestDiary({ sqlite });
  const food = aFood({ name: "Pasta salad" });
  await database.write((tx) => saveRecords(tx, "food", [food]));
  await database.maintain("PRAGMA wal_checkpoint(TRUNCATE)");
  await database.write((tx) => eat(tx, { ...food, name: "Noodle soup" }));
  const names = ["Pasta salad", "Noodle soup"];
  await launchApp({ parts: { sqlite } });
  expect(names.filter(filesHold)).toEqual(names);

  await deleteAllData();

  expect(names.filter(filesHold)).toEqual([]);
});

it("removes cached exports", async () => {
  const app = await launchApp();
  const clearCache = jest.spyOn(app.device.files, "clearCache");
  await deleteAllData();
  expect(clearCache).toHaveBeenCalled();
});

it("ends the reminders", async () => {
  const on = { ...reminderSettings.initial, enabled: true };
  const app = await launchApp({ seed: (tx) => saveSetting(tx, reminderSettings, on) });
  const { delivered } = app.device.notifications;
  await wait(DAY_MS);
  expect(delivered).toHaveLength(7);

  await deleteAllData();
  await wait(DAY_MS);

  expect(delivered).toHaveLength(7);
});

it("deletes nothing without the typed word", async () => {
  const app = await launchApp({ seed });
  await deleteAllData("yes");
  expect(screen.getByText("Type the word DELETE.")).toBeVisible();
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it.each([
  ["the server cannot be reached", ({ line }) => (line.down = true)],
  ["the session was lost", ({ switches }) => switches.sessionLost.set(true)],
])("says that the cloud copy remains when %s", async (_, mishap) => {
  const app = await launchSignedIn({ seed });
  mishap(app);
  await deleteAllData();
  expect(screen.getByText("Your cloud copy remains")).toBeVisible();
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("can then erase the phone alone", async () => {
  const app = await launchSignedIn({ seed });
  app.line.down = true;
  await deleteAllData();
  await tap("Erase this phone only");
  await tap("Erase");
  expect(await everyRow(app.database)).toEqual([]);
  expect(app.uploaded("foodEntry")).toHaveLength(1);
});

it("warns someone who has signed out that their account remains", async () => {
  await launchSignedIn();
  await openSetting("Sign out");
  await tap(/^Keep it/);
  await tap("Delete all data");
  expect(screen.getByText(/your account and its cloud copy remain/)).toBeVisible();
});

it("finishes at launch a deletion that the app was closed during", async () => {
  const app = await launchSignedIn({ seed });
  app.line.delayMs = 60_000;
  await deleteAllData();
  app.line.delayMs = 0;
  await app.restart();
  expect(onboarding()).toBeVisible();
});
