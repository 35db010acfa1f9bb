import { act, screen } from "@testing-library/react-native";
import { sampleCodes } from "@/dev/sample/products";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood } from "@/tests/support/diary";
import { aProduct } from "@/tests/support/packagedFoods";
import { scan } from "@/tests/support/scanner";
import { fill, returnToApp, settle, tap, wait } from "@/tests/support/user";

async function typeBarcode(code) {
  await tap("Scan");
  await tap("Enter barcode");
  await fill("Barcode", code);
  await tap("Look up");
}

it("adds a product to the recipe that it was scanned for, and not to the diary", async () => {
  const app = await launchApp();
  await tap("Search");
  await tap("My Foods", "tab");
  await tap("Create recipe");
  await tap("Add ingredient");
  await scan(app, sampleCodes.known);
  await tap("Save");
  expect(screen.getByRole("button", { name: "Add ingredient" })).toBeVisible();
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
  expect(await app.stored("foodEntry")).toEqual([]);
});

it("ticks and looks up once, however often the camera reports a code", async () => {
  const { device } = await launchApp();
  await tap("Scan");
  act(() => [1, 2, 3].forEach(() => device.camera.scan(sampleCodes.known)));
  await settle();
  expect(device.http.requests).toHaveLength(1);
  expect(device.haptics.tick).toHaveBeenCalledTimes(1);
});

it.each(["known", "unknown"])("stops the camera after a code that is %s", async (kind) => {
  const app = await launchApp();
  await scan(app, sampleCodes[kind]);
  expect(app.device.camera.isRunning()).toBe(false);
});

it("turns the torch on", async () => {
  const { device } = await launchApp();
  await tap("Scan");
  await tap("Turn torch on");
  expect(device.camera.isTorchOn()).toBe(true);
});

it("finds a scanned UPC-A offline by its EAN-13", async () => {
  const app = await launchApp();
  app.device.http.products.push(aProduct({ code: "0036000291452" }));
  await scan(app, "036000291452");
  await tap("Back");
  act(() => app.switches.offline.set(true));
  await scan(app, "0036000291452");
  expect(screen.getByText("Spelt flakes")).toBeVisible();
});

it("finds a UPC-E that is filed under its long form", async () => {
  const app = await launchApp();
  app.device.http.products.push(aProduct({ code: "0042100005264" }));
  await scan(app, "04252614", "upc_e");
  expect(screen.getByText("Spelt flakes")).toBeVisible();
});

it("opens my own food when the database has its barcode too", async () => {
  const mine = aFood({ name: "My oats", externalCode: sampleCodes.known });
  const app = await launchApp({ seed: (tx) => saveRecords(tx, "food", [mine]) });
  await scan(app, sampleCodes.known);
  expect(screen.getByText("My oats")).toBeVisible();
  expect(app.device.http.requests).toEqual([]);
});

it("creates a food with an unknown barcode", async () => {
  const app = await launchApp();
  await scan(app, sampleCodes.unknown);
  await tap("Create food with this barcode");
  await fill("Name", "Market granola");
  await fill("Calories", "450");
  await tap("Save");
  expect(await app.stored("food")).toMatchObject([{ externalCode: sampleCodes.unknown }]);
});

it("says that it is offline, not that a product is unknown", async () => {
  const app = await launchApp({ on: ["offline"] });
  await scan(app, sampleCodes.known);
  expect(screen.getByText("Online search unavailable")).toBeVisible();
});

it("gives up after 8 s", async () => {
  const app = await launchApp({ on: ["foodsSilent"] });
  await scan(app, sampleCodes.known);
  await wait(8000);
  expect(screen.getByText("Couldn't reach food database")).toBeVisible();
});

it("retries a failed lookup without another scan", async () => {
  const app = await launchApp({ on: ["foodsDown"] });
  await scan(app, sampleCodes.known);
  app.switches.foodsDown.set(false);
  await tap("Retry");
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
});

it("opens nothing when the answer comes after it was closed", async () => {
  const app = await launchApp();
  const body = JSON.stringify({ status: 1, product: aProduct() });
  app.device.http.get = () =>
    new Promise((resolve) => setTimeout(resolve, 3000, { status: 200, body }));
  await scan(app, aProduct().code);
  await tap("Close");
  await wait(3000);
  expect(screen.queryByText("Spelt flakes")).toBeNull();
});

it("looks up a typed barcode", async () => {
  await launchApp();
  await typeBarcode(sampleCodes.known);
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
});

it("names a wrong check digit instead of looking it up", async () => {
  const { device } = await launchApp();
  await typeBarcode("4006381333932");
  expect(screen.getByRole("alert")).toHaveTextContent(/check digit/);
  expect(device.http.requests).toEqual([]);
});

it("keeps typed digits that found nothing", async () => {
  await launchApp();
  await typeBarcode(sampleCodes.unknown);
  await tap("Try another barcode");
  expect(screen.getByLabelText("Barcode")).toHaveDisplayValue(sampleCodes.unknown);
});

it("starts the camera on return from allowing it in Settings", async () => {
  const app = await launchApp({ on: ["cameraDenied"] });
  await tap("Scan");
  await tap("Open settings");
  app.switches.cameraDenied.set(false);
  await returnToApp();
  expect(app.device.links.opened).toEqual(["settings"]);
  expect(app.device.camera.isRunning()).toBe(true);
});

it("offers typing when the camera won't start", async () => {
  await launchApp({ on: ["cameraBroken"] });
  await tap("Scan");
  expect(screen.getByText("The camera won't start")).toBeVisible();
  expect(screen.getByLabelText("Barcode")).toBeVisible();
});
