import { act, screen } from "@testing-library/react-native";
import { changeReminders } from "@/src/services/reminders";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { DAY_MS, HOUR_MS } from "@/tests/support/dates";
import { fill, openSetting, settle, tap, wait } from "@/tests/support/user";

async function beReminded() {
  const app = await launchApp({
    async seed(tx) {
      await changeReminders(tx, { enabled: true });
      await saveRecords(tx, "containers", [{ id: "containers", glassMl: 250, bottleMl: 750 }]);
    },
  });
  await wait(HOUR_MS);
  return app;
}

async function respond(app, container) {
  act(() => app.device.notifications.respond(container));
  await settle();
}

it("opens Water from any screen, and logs nothing, when the reminder is tapped", async () => {
  const app = await beReminded();
  await openSetting("Reminders");
  await respond(app);
  expect(screen.getByText("No drinks yet")).toBeVisible();
});

it("asks before it leaves a form with unsaved changes", async () => {
  const app = await beReminded();
  await openSetting("Containers");
  await fill("Glass size", "300");
  await respond(app);
  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("logs a bottle of the person's own size", async () => {
  await respond(await beReminded(), "bottle");
  expect(screen.getByText("750 / 2000 ml")).toBeVisible();
});

it("dismisses the reminder whose button was tapped", async () => {
  await respond(await beReminded(), "glass");
  expect(screen.queryByText("Time for some water?")).toBeNull();
});

it("logs one glass when the phone reports the tap twice", async () => {
  const app = await beReminded();
  await respond(app, "glass");
  await respond(app, "glass");
  expect(await app.stored("waterEntry")).toHaveLength(1);
});

it("keeps a glass undone when the phone reports the tap again", async () => {
  const app = await beReminded();
  await respond(app, "glass");
  await tap("Undo");
  await respond(app, "glass");
  expect(await app.stored("waterEntry")).toEqual([]);
});

it("logs one glass today when the button launches an app last open yesterday", async () => {
  const app = await beReminded();
  app.close();
  await wait(DAY_MS);
  await respond(app, "glass");
  await app.open();
  expect(await app.stored("waterEntry")).toMatchObject([{ date: "2027-01-08", ml: 250 }]);
  expect(await screen.findByText("250 / 2000 ml")).toBeVisible();
});
