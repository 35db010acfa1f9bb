import { expect, test } from "@playwright/test";

test("a drag across a chart moves through its days", async ({ page }) => {
  await page.goto("/?sample");
  await page.getByRole("tab", { name: "Progress" }).click();
  const chart = page.getByLabel("Calories chart");
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.7, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: "Open Calories, Yesterday" })).toBeVisible();
});
