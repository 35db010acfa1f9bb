import { tour, type Tour } from "./tour";

async function shootRanges({ page, tap, shootAll }: Tour, name: string): Promise<void> {
  await tap("Progress", "tab");
  for (const range of [7, 30, 90]) {
    await tap(`${range} days`, "tab");
    await page.getByText("Your measured burn").hover();
    await page.mouse.wheel(0, -10_000);
    await shootAll(`${name}-${range}-days`);
  }
}

tour("progress with a full diary", "sample", (steps) => shootRanges(steps, "progress"));

tour("progress in imperial units", "sample", async ({ page, tap, shoot }) => {
  await tap("Settings", "tab");
  await tap(/^Imperial/, "radio");
  await tap("Progress", "tab");
  await tap("30 days", "tab");
  for (const chart of ["Water", "Weight"]) {
    await page.getByLabel(`${chart} chart`).click();
    await shoot(`progress-touched-${chart.toLowerCase()}`);
  }
});

tour("progress with an empty diary", "", async (steps) => {
  await steps.tap(/^Skip/);
  await shootRanges(steps, "progress-empty");
  await steps.tap("History");
  await steps.shoot("weight-history-empty");
});

tour("progress with one point", "", async (steps) => {
  const { tap, type } = steps;
  await tap(/^Skip/);
  await tap(/^\+ Glass/);
  await tap("Add to Lunch");
  await tap(/^Create/);
  await type("Name", "Pasta salad");
  await type("Calories", "420");
  await type("Protein", "14");
  await type("Carbs", "55");
  await type("Fat", "16");
  await tap(/^Save/);
  await type("Amount", "150");
  await tap("Save");
  await tap("Progress", "tab");
  await tap("Add weight");
  await type("Weight", "72.4");
  await tap("Save");
  await tap("Dismiss");
  await shootRanges(steps, "progress-one");
});

tour("breakdown and weight", "sample", async ({ tap, shoot, shootAll }) => {
  await tap(/^Nutrition breakdown/);
  await shootAll("breakdown");
  await tap("Back");
  await tap("Progress", "tab");
  await tap("Add weight");
  await shoot("weight-add");
  await tap("Back");
  await tap("History");
  await shoot("weight-history");
  await tap(/ kg$/);
  await shoot("weight-edit");
});
