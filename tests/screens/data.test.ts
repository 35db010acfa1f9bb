import { screen } from "@testing-library/react-native";
import { MAX_FILE_BYTES } from "@/src/features/files/refusal";
import { saveRecords } from "@/src/storage/records";
import { deleteAllData } from "@/tests/support/account";
import { launchApp } from "@/tests/support/app";
import {
  bytesOf,
  formatOneExport,
  loseItFoods,
  loseItWeights,
  myFitnessPalMeals,
  zipOf,
} from "@/tests/support/dataFiles";
import { aTotalsEntry } from "@/tests/support/diary";
import { openSetting, tap, toggle, wait } from "@/tests/support/user";

async function choose(app, content) {
  const bytes = typeof content === "string" ? bytesOf(content) : content;
  app.device.files.toPick.push({ name: "chosen", bytes });
  await tap(/^Choose/);
  await wait(100);
}

async function confirm(label) {
  await tap(label);
  await wait(100);
}

async function preview(setting, content, options) {
  const app = await launchApp(options);
  await openSetting(setting);
  await choose(app, content);
  return app;
}

describe("export", () => {
  it("hands the share sheet a CSV named after the day", async () => {
    const app = await launchApp();
    await openSetting("Export as CSV");
    expect(app.device.files.cached).toMatchObject([{ name: "brimful-diary-2027-01-07.csv" }]);
  });

  it("says so when the file can't be written", async () => {
    await launchApp({ parts: { files: { share: () => Promise.reject(new Error("full")) } } });
    await openSetting("Export as JSON");
    expect(screen.getByText(/Couldn't export that/)).toBeVisible();
  });
});

describe("restore", () => {
  it("brings a 600 kcal quick add back after Delete all data, and ends on Today", async () => {
    const app = await launchApp({ seed: (tx) => saveRecords(tx, "foodEntry", [aTotalsEntry()]) });
    const before = await app.stored("foodEntry");
    await openSetting("Export as JSON");
    const [exported] = app.device.files.cached;
    await deleteAllData();

    await tap("Restore from a file");
    await choose(app, exported.text);
    await confirm("Restore");

    expect(screen.getByText("1400")).toBeVisible();
    expect(await app.stored("foodEntry")).toEqual(before);
  });

  it("shows what a file holds, and changes nothing yet", async () => {
    const app = await preview("Restore from a file", formatOneExport);
    expect(screen.getByText("5 Jan 2027 to 6 Jan 2027")).toBeVisible();
    expect(screen.getByLabelText("Food entries: 3")).toBeVisible();
    expect(await app.stored("foodEntry")).toEqual([]);
  });

  it("offers to bring back what was deleted since", async () => {
    const [drink] = JSON.parse(formatOneExport).records.waterEntry;
    const seed = (tx) => saveRecords(tx, "waterEntry", [{ ...drink, deleted: true }]);
    const app = await preview("Restore from a file", formatOneExport, { seed });
    await toggle("Bring back deleted items");
    await confirm("Restore");
    expect(await app.stored("waterEntry")).toMatchObject([{ id: drink.id }]);
  });

  it("keeps the preview when storage is full, to try again", async () => {
    const app = await preview("Restore from a file", formatOneExport, { on: ["storageFull"] });
    await confirm("Restore");
    expect(screen.getByText(/so your diary is unchanged/)).toBeVisible();
    app.switches.storageFull.set(false);
    await confirm("Restore");
    expect(screen.getByText("Your diary is restored")).toBeVisible();
  });

  it("stays on its progress while it saves, even if Back is tapped", async () => {
    await preview("Restore from a file", formatOneExport, { on: ["storageSlow"] });
    await confirm("Restore");
    await tap("Back");
    expect(screen.getByRole("progressbar", { name: "Adding to your diary" })).toBeVisible();
  });

  it("refuses a file over 64 MB", async () => {
    await preview("Restore from a file", new Uint8Array(MAX_FILE_BYTES + 1));
    expect(screen.getByText(/larger than 64 MB.*Your diary is unchanged/)).toBeVisible();
  });

  it("keeps the preview when another pick is cancelled", async () => {
    await preview("Restore from a file", formatOneExport);
    await tap("Choose another file");
    expect(screen.getByRole("button", { name: "Restore" })).toBeEnabled();
  });
});

describe("import", () => {
  const loseIt = zipOf({ "food-logs.csv": loseItFoods, "weights.csv": loseItWeights });

  it("shows MyFitnessPal's 1800 kcal dinner as one entry in the diary", async () => {
    await preview("Import from another app", myFitnessPalMeals.replaceAll("01-06", "01-07"));
    await confirm("Import");
    expect(screen.getByText("2 entries imported")).toBeVisible();
    await tap("Today", "tab");
    expect(screen.getByRole("button", { name: /Dinner total/ })).toHaveTextContent(/1800/);
  });

  it("waits until every question is answered", async () => {
    await preview("Import from another app", loseIt);
    await tap("Pounds", "radio");
    expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
  });

  it("imports by the answers given last", async () => {
    const app = await preview("Import from another app", loseIt);
    await tap("Day first: 1 Jun 2027", "radio");
    await tap("Pounds", "radio");
    await tap("Month first: 6 Jan 2027", "radio");
    await confirm("Import");
    expect(await app.stored("foodEntry")).toMatchObject([{ date: "2027-01-06" }, { kcal: 1240 }]);
    expect(await app.stored("weightEntry")).toMatchObject([{ kg: 74.84 }]);
  });

  it("lists skipped rows with their line and reason", async () => {
    await preview("Import from another app", myFitnessPalMeals.replace("1800.0", "lots"));
    expect(screen.getByText("Not a number: “lots”")).toBeVisible();
    expect(screen.getByText("chosen, line 3")).toBeVisible();
  });

  it("says that a file imported before holds nothing new", async () => {
    const app = await preview("Import from another app", myFitnessPalMeals);
    await confirm("Import");
    await tap("Import from another app");
    await choose(app, myFitnessPalMeals);
    expect(screen.getByText(/nothing new/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
  });
});
