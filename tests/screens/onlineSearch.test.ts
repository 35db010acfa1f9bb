import { act, fireEvent, screen } from "@testing-library/react-native";
import { sampleCodes } from "@/dev/sample/products";
import { saveRecords } from "@/src/storage/records";
import { launchApp } from "@/tests/support/app";
import { aFood } from "@/tests/support/diary";
import { fill, settle, tap, wait } from "@/tests/support/user";

async function openAddFood({ on, own = [] } = {}) {
  const app = await launchApp({ on, seed: (tx) => saveRecords(tx, "food", own) });
  await tap("Add to Lunch");
  return app;
}

async function search(query) {
  await fill("Search foods", query);
  await wait(400);
}

async function pressSearchKey() {
  fireEvent(screen.getByLabelText("Search foods"), "submitEditing");
  await settle();
}

it("waits for a pause of 400 ms before it asks", async () => {
  const { device } = await openAddFood();
  await fill("Search foods", "jum");
  await wait(350);
  await search("jumbo");
  expect(device.http.requests).toMatchObject([{ url: expect.stringContaining("=jumbo&") }]);
});

it("does not ask about one character", async () => {
  const { device } = await openAddFood();
  await search("j");
  await pressSearchKey();
  expect(device.http.requests).toEqual([]);
});

it("logs a hit with its plus", async () => {
  const app = await openAddFood();
  await search("jumbo");
  await tap("Log Jumbo oat flakes");
  expect(await app.stored("foodEntry")).toMatchObject([{ meal: "lunch", kcal: 148 }]);
});

it("credits the provider under its hits", async () => {
  await openAddFood();
  await search("jumbo");
  expect(screen.getByRole("link", { name: /Open Food Facts/ })).toBeVisible();
});

it("keeps hits out of My Foods", async () => {
  await openAddFood();
  await search("jumbo");
  await tap("My Foods", "tab");
  expect(screen.queryByText("Jumbo oat flakes")).toBeNull();
});

it("says when the provider found nothing", async () => {
  await openAddFood();
  await search("xyzzy");
  expect(screen.getByText(/Nothing found online/)).toBeVisible();
});

it("lists own foods while the provider has not answered", async () => {
  await openAddFood({ on: ["foodsSilent"], own: [aFood({ name: "Jumbo wrap" })] });
  await search("jumbo");
  expect(screen.getByText("Searching online…")).toBeVisible();
  expect(screen.getByText("Jumbo wrap")).toBeVisible();
});

it("offers Retry and Create food after 8 s of silence", async () => {
  await openAddFood({ on: ["foodsSilent"] });
  await search("jumbo");
  await wait(8000);
  expect(screen.getByText("Couldn't reach food database")).toBeVisible();
  expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Create food" })).toBeVisible();
});

it("keeps own foods after a 503, and does not call it nothing found", async () => {
  await openAddFood({ on: ["foodsDown"], own: [aFood({ name: "Jumbo wrap" })] });
  await search("jumbo");
  expect(screen.getByText("Jumbo wrap")).toBeVisible();
  expect(screen.queryByText(/Nothing found/)).toBeNull();
});

it("finds the product on Retry once the provider is back", async () => {
  const app = await openAddFood({ on: ["foodsDown"] });
  await search("jumbo");
  app.switches.foodsDown.set(false);
  await tap("Retry");
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
});

it("searches by itself when the network returns", async () => {
  const app = await openAddFood({ on: ["offline"] });
  await search("jumbo");
  act(() => app.switches.offline.set(false));
  await wait(400);
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
});

it("answers a repeated query without asking again", async () => {
  const { device } = await openAddFood();
  for (const query of ["jumbo", "barista", "Jumbo"]) await search(query);
  expect(screen.getByText("Jumbo oat flakes")).toBeVisible();
  expect(device.http.requests).toHaveLength(2);
});

it("ignores how a superseded search ends", async () => {
  const app = await openAddFood({ on: ["foodsSilent"] });
  await search("jumbo");
  app.switches.foodsSilent.set(false);
  await search("barista");
  await wait(8000);
  expect(screen.getByText("Barista oat drink")).toBeVisible();
});

it("waits for Search online after four pauses in a minute", async () => {
  await openAddFood();
  for (const query of ["ba", "bar", "bari", "baris", "barista"]) await search(query);
  expect(screen.queryByText("Barista oat drink")).toBeNull();
  await tap("Search online");
  expect(screen.getByText("Barista oat drink")).toBeVisible();
});

it("sends at most 10 searches in a minute of stop-start typing", async () => {
  const { device } = await openAddFood();
  for (let word = 0; word < 24; word++) {
    await search(`xyzzy${word}`);
    await pressSearchKey();
    await wait(2000);
  }
  expect(device.http.requests).toHaveLength(10);
  expect(screen.getByText("The food database needs a moment")).toBeVisible();
});

it("reads a product from the newer search when it is tapped", async () => {
  await openAddFood({ on: ["mainSearchDown"] });
  await search("jumbo");
  await tap("Jumbo oat flakes");
  expect(screen.getByText(/Per 100 g: 370 kcal/)).toBeVisible();
});

it("says so in the row when that read fails", async () => {
  const app = await openAddFood({ on: ["mainSearchDown"] });
  await search("jumbo");
  app.switches.foodsDown.set(true);
  await tap("Jumbo oat flakes");
  expect(screen.getByRole("button", { name: "Jumbo oat flakes" })).toHaveTextContent(
    /Couldn't reach/,
  );
});

it("opens a doubtful hit in the editor", async () => {
  await openAddFood();
  await search("acme");
  await tap("Ginger oat biscuits");
  expect(screen.getByText("Compare with the label")).toBeVisible();
});

it("shows my own food in place of a hit with its barcode", async () => {
  await openAddFood({ own: [aFood({ name: "My porridge", externalCode: sampleCodes.known })] });
  await search("jumbo");
  expect(screen.getByText("My porridge")).toBeVisible();
  expect(screen.queryByText("Jumbo oat flakes")).toBeNull();
});
