import { screen } from "@testing-library/react-native";
import { saveWeight } from "@/src/services/weights";
import { launchApp } from "@/tests/support/app";
import { TODAY } from "@/tests/support/dates";
import { openSetting, returnToApp, tap, toggle } from "@/tests/support/user";

/** For someone of 60 kg who has walked 10,400 steps today. */
async function turnOn(...on) {
  const app = await launchApp({ on, seed: (tx) => saveWeight(tx, { date: TODAY, kg: 60 }) });
  app.device.steps.walk(10_400);
  await openSetting("Activity");
  await toggle("Movement detection");
  return app;
}

async function goToTab(name) {
  await tap("Back");
  await tap(name, "tab");
}

const mainSwitch = () => screen.getByRole("switch", { name: "Movement detection" });

it("asks for permission when it is turned on, and not before", async () => {
  const source = { kind: "phone", askPermission: jest.fn(), isPermitted: async () => false };
  await launchApp({ parts: { steps: { findSource: async () => source } } });
  await openSetting("Activity");
  expect(source.askPermission).not.toHaveBeenCalled();
  await toggle("Movement detection");
  expect(source.askPermission).toHaveBeenCalledTimes(1);
});

it("shows today's steps and what they burned", async () => {
  await turnOn();
  expect(screen.getByLabelText("Steps, 10,400")).toBeVisible();
  expect(screen.getByLabelText("Kcal burned, 357")).toBeVisible();
});

it("adds the burned calories to Today's budget", async () => {
  await turnOn();
  await goToTab("Today");
  expect(screen.getByText("2357")).toBeVisible();
});

it("leaves them out of the budget when asked to", async () => {
  await turnOn();
  await toggle("Add burned calories");
  await goToTab("Today");
  expect(screen.getByText("2000")).toBeVisible();
});

it("explains on Water how the steps raised the goal", async () => {
  await turnOn();
  await goToTab("Water");
  expect(screen.getByText("0 / 2250 ml")).toBeVisible();
  expect(screen.getByText("2000 ml for your weight + 250 ml for 10,400 steps")).toBeVisible();
});

it("catches up on return to the app", async () => {
  const app = await turnOn();
  app.device.steps.walk(600);
  await returnToApp();
  expect(screen.getByLabelText("Steps, 11,000")).toBeVisible();
});

it.each([
  ["motionDenied", "No permission to read steps"],
  ["noStepSensor", "This phone has no step sensor"],
])("stays off and says why with %s", async (cause, name) => {
  await turnOn(cause);
  expect(mainSwitch()).not.toBeChecked();
  expect(screen.getByRole("alert", { name })).toBeVisible();
});

it("notices on return that permission was withdrawn", async () => {
  const app = await turnOn();
  app.switches.motionDenied.set(true);
  await returnToApp();
  expect(mainSwitch()).not.toBeChecked();
});

it("says so when steps count only while the app is open", async () => {
  await turnOn("liveSteps");
  expect(screen.getByText(/only while Brimful is open/)).toBeVisible();
});

it("offers Retry when the steps cannot be read", async () => {
  const app = await turnOn("stepsBroken");
  app.switches.stepsBroken.set(false);
  await tap("Retry");
  expect(screen.getByLabelText("Steps, 10,400")).toBeVisible();
});
