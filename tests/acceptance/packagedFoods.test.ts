import { screen } from "@testing-library/react-native";
import { sampleCodes } from "@/dev/sample/products";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { scan } from "@/tests/support/scanner";
import { fill, tap, wait } from "@/tests/support/user";

it("check 6: with the camera denied, Scanner explains, links to settings and takes typing", async () => {
  await launchApp({ on: ["cameraDenied"] });

  await tap("Scan");

  expect(screen.getByText("Camera access is off")).toBeVisible();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  expect(screen.getByLabelText("Barcode")).toBeVisible();
});

it("check 7: offline, a search for oat lists own and recent foods, and nothing online", async () => {
  const app = await launchApp({
    on: ["offline"],
    async seed(tx) {
      await saveRecords(tx, "food", [aFood({ name: "My oat bars" })]);
      await eat(tx, aFood({ name: "Acme oat cakes", source: "database" }));
    },
  });

  await tap("Add to Lunch");
  await fill("Search foods", "oat");
  await wait(400);

  expect(screen.getByRole("button", { name: "Log My oat bars" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Log Acme oat cakes" })).toBeVisible();
  expect(screen.getByText("Online search unavailable")).toBeVisible();
  expect(app.device.http.requests).toEqual([]);
});

it("check 8: scanning a known barcode opens Portion with its name and values per 100 g", async () => {
  const app = await launchApp();

  await scan(app, sampleCodes.known);

  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
  expect(screen.getByText(/Per 100 g: 370 kcal.*13.*60.*7/)).toBeVisible();
});
