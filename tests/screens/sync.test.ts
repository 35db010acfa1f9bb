import { act, screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchSignedIn, launchWithCloud, PASSWORD } from "@/tests/support/account";
import { YESTERDAY } from "@/tests/support/dates";
import { aDrink, aFood, eat } from "@/tests/support/diary";
import { fill, leaveApp, openSetting, returnToApp, settle, tap, wait } from "@/tests/support/user";

const drinkGlass = () => tap(/^\+ Glass/);

it("sends no request while signed out", async () => {
  const app = await launchWithCloud();
  await drinkGlass();
  await wait(30_000);
  await returnToApp();
  expect(app.line.requests).toEqual([]);
});

it("syncs 30 s after a change", async () => {
  const app = await launchSignedIn();
  await drinkGlass();
  await wait(29_000);
  expect(app.uploaded("waterEntry")).toHaveLength(0);
  await wait(1000);
  expect(app.uploaded("waterEntry")).toHaveLength(1);
});

it("sends a change at once when the person leaves the app", async () => {
  const app = await launchSignedIn();
  await drinkGlass();
  await leaveApp();
  expect(app.uploaded("waterEntry")).toHaveLength(1);
});

it("does not sync again because of what a sync brought in", async () => {
  const { line } = await launchSignedIn({ elsewhere: (tx) => eat(tx, aFood()) });
  line.requests = [];
  await wait(60_000);
  expect(line.requests).toEqual([]);
});

async function reconnect({ switches }) {
  act(() => switches.offline.set(true));
  act(() => switches.offline.set(false));
  await settle();
}

it.each([
  ["at launch", (app) => app.restart()],
  ["on return to the app", returnToApp],
  ["on reconnecting", reconnect],
  ["on Sync now", () => openSetting("Sync now")],
])("fetches another phone's changes %s", async (_, trigger) => {
  const app = await launchSignedIn();
  await app.writeElsewhere((tx) => eat(tx, aFood()));
  await trigger(app);
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("shows in Settings when it last synced", async () => {
  await launchSignedIn();
  await tap("Settings", "tab");
  expect(screen.getByText("Up to date\nLast synced: Today, 12:30")).toBeVisible();
});

it("shows in Settings why a sync failed, and how much is waiting", async () => {
  const { line } = await launchSignedIn();
  line.down = true;
  await drinkGlass();
  await drinkGlass();
  await openSetting("Sync now");
  expect(screen.getByText(/^Couldn't reach the server.* 2 changes waiting/)).toBeVisible();
});

it("shows a long sync's progress, and logs a glass meanwhile", async () => {
  const app = await launchSignedIn({ pageRows: 2 });
  const drinks = Array.from({ length: 7 }, () => aDrink({ date: YESTERDAY }));
  await app.writeElsewhere((tx) => saveRecords(tx, "waterEntry", drinks));
  app.line.delayMs = 1000;
  await returnToApp();
  await wait(1000);
  await drinkGlass();
  expect(screen.getByText("Fetching your diary: 50%")).toBeVisible();
  expect(screen.getByText("250 / 2000 ml (13%)")).toBeVisible();
});

it("asks on Today to sign in again after a lost session, then sends what waited", async () => {
  const app = await launchSignedIn();
  await drinkGlass();
  app.switches.sessionLost.set(true);
  await app.restart();
  await tap(/^Sign in again/);
  await fill("Password", PASSWORD);
  await tap("Sign in");
  expect(app.uploaded("waterEntry")).toHaveLength(1);
  expect(screen.queryByText("Sign in again")).toBeNull();
});
