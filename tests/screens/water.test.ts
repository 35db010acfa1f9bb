import { fireEvent, screen } from "@testing-library/react-native";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { YESTERDAY } from "@/tests/support/dates";
import { aDrink, usRegion } from "@/tests/support/diary";
import { fill, tap, wait } from "@/tests/support/user";

async function openWater(options) {
  const app = await launchApp(options);
  await tap("Water", "tab");
  return app;
}

const withDrink = (fields) => ({ seed: (tx) => saveRecords(tx, "waterEntry", [aDrink(fields)]) });

it("logs three glasses for three quick taps while storage is slow", async () => {
  const app = await launchApp({ on: ["storageSlow"] });
  const glass = screen.getByRole("button", { name: "+ Glass" });
  [1, 2, 3].forEach(() => fireEvent.press(glass));
  await wait(10_000);
  expect(await app.stored("waterEntry")).toHaveLength(3);
});

it("ticks when a water button is tapped", async () => {
  const app = await launchApp();
  await tap("+ Bottle");
  expect(app.device.haptics.tick).toHaveBeenCalledTimes(1);
});

it("takes back only the last glass with Undo", async () => {
  await launchApp();
  await tap("+ Glass");
  await tap("+ Glass");
  await tap("Undo");
  expect(screen.getByText("250 / 2000 ml (13%)")).toBeVisible();
});

it("does not show a glass that could not be saved", async () => {
  await launchApp({ on: ["storageFull"] });
  await tap("+ Glass");
  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
  expect(screen.getByText("0 / 2000 ml (0%)")).toBeVisible();
});

it("adds a custom amount", async () => {
  await openWater();
  await fill("Custom amount", "330");
  await tap("Add");
  expect(screen.getByText("330 / 2000 ml")).toBeVisible();
});

it("gives a drink's limits in fluid ounces to someone who uses them", async () => {
  await openWater({ region: usRegion });
  await fill("Custom amount", "200");
  await tap("Add");
  expect(screen.getByText("Enter 0.4 to 101.4 fl oz.")).toBeVisible();
});

it("edits a drink", async () => {
  await openWater(withDrink());
  await tap("12:30");
  await fill("Amount", "400");
  await tap("Save");
  expect(screen.getByText("400 / 2000 ml")).toBeVisible();
});

it("deletes a drink", async () => {
  await openWater(withDrink());
  await tap("12:30");
  await tap("Delete drink");
  expect(screen.getByText("No drinks yet")).toBeVisible();
});

it("stores a bottle of 16.9 fl oz as 500 ml and shows it as 16.9", async () => {
  const seed = (tx) =>
    saveRecords(tx, "containers", [{ id: "containers", glassMl: 250, bottleMl: 750 }]);
  const app = await openWater({ region: usRegion, seed });
  await tap("Containers");
  await fill("Bottle size", "16.9");
  await tap("Save");
  expect(await app.stored("containers")).toMatchObject([{ glassMl: 250, bottleMl: 500 }]);
  expect(screen.getByRole("button", { name: "+ Bottle" })).toHaveTextContent(/16\.9 fl oz/);
});

it("opens at the day whose water card was tapped", async () => {
  await launchApp(withDrink({ date: YESTERDAY }));
  await tap(/^Wednesday 6 January/);
  await tap(/^Water, 250/);
  expect(screen.getByText("250 / 2000 ml")).toBeVisible();
});

it("is back at today when its tab is tapped", async () => {
  await launchApp(withDrink({ date: YESTERDAY }));
  await tap(/^Wednesday 6 January/);
  await tap(/^Water, 250/);
  await tap("Water", "tab");
  expect(screen.getByText("0 / 2000 ml")).toBeVisible();
});
