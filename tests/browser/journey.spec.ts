import { expect, test } from "@playwright/test";

const tap = (page, name) => page.getByRole("button", { name }).filter({ visible: true }).click();
const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

async function logPorridge(page) {
  await tap(page, "Add to Breakfast");
  await tap(page, "Create food");
  await fill(page, "Name", "Porridge");
  await fill(page, "Calories", "200");
  await tap(page, "Save");
  await fill(page, "Amount", "150");
  await tap(page, "Save");
}

async function swipe(page, target, distance) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await tap(page, "Skip setup");
  await page.getByText("+ Glass").waitFor();
});

test("food and water are still there after a restart", async ({ page }) => {
  await logPorridge(page);
  await tap(page, "+ Glass");
  await expect(page.getByText("250 ml of water added")).toBeVisible();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Breakfast, 300 kcal" })).toBeVisible();
  await expect(page.getByText("250 / 2000 ml (13%)")).toBeVisible();
});

test("logging asks nothing of the network", async ({ page, baseURL }) => {
  const addresses = [];
  page.on("request", (request) => addresses.push(request.url()));

  await page.reload();
  await logPorridge(page);
  await tap(page, "+ Glass");

  expect(addresses.filter((address) => !address.startsWith(baseURL))).toEqual([]);
});

test("the glass button is in view at launch", async ({ page }) => {
  await expect(page.getByRole("button", { name: "+ Glass" })).toBeInViewport({ ratio: 1 });
});

test("a swipe deletes an entry, and Undo brings it back", async ({ page }) => {
  await logPorridge(page);
  await tap(page, "Dismiss");
  const entry = page.getByRole("button", { name: /^Porridge/ });

  await swipe(page, entry, -150);
  await expect(entry).toHaveCount(0);
  await tap(page, "Undo");

  await expect(entry).toBeVisible();
});

test("a swipe on the week strip turns back a week", async ({ page }) => {
  const days = page.getByRole("button", { name: /0 of 2000 kcal/ });
  const dateOf = async (day) =>
    Date.parse(`${(await day.getAttribute("aria-label")).split(",")[0]} UTC`);
  const before = await dateOf(days.first());

  await swipe(page, days.nth(2), 150);

  await expect.poll(() => dateOf(days.first())).toBe(before - 7 * 86_400_000);
});

test("field, Save and Back fit above a small phone's keyboard, with text twice as large", async ({
  page,
}) => {
  await logPorridge(page);
  await tap(page, /^Porridge/);
  const field = page.getByLabel("Amount", { exact: true });
  await field.waitFor();

  // What a keyboard of 260 points leaves of 320 by 568.
  await page.setViewportSize({ width: 320, height: 308 });
  await page.addStyleTag({ content: '[dir="auto"] { zoom: 2 }' });
  await field.scrollIntoViewIfNeeded();

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Save" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Back" })).toBeInViewport({ ratio: 1 });
});
