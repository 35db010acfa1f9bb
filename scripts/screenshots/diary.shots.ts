import { tour } from "./tour";

tour("diary", "sample", async ({ page, tap, shoot, shootAll }) => {
  await page.getByText("+ Glass").waitFor();
  await shootAll("today");
  await tap("Open calendar");
  await shoot("today-calendar");
  await tap("Close");
  await tap(/^\+ Glass/);
  await shoot("today-toast");
  await tap(/ g \d+ kcal$/);
  await shootAll("entry-edit");
});

tour("adding food", "sample", async ({ tap, type, shoot, shootAll }) => {
  await tap("Add to Dinner");
  await shoot("add-food");
  await tap("Dinner, change meal");
  await shoot("add-food-meal");
  await tap("Close");
  await tap(/^Roast vegetables/);
  await shootAll("portion");
  await type("Amount", "1.500");
  await tap("Save");
  await shoot("portion-error");
  await tap("Edit food");
  await tap("Add a portion");
  await type("Name", "");
  await tap("Save");
  await shootAll("food-editor");
});

tour("water", "sample", async ({ tap, shoot, shootAll }) => {
  await tap("Water", "tab");
  await shootAll("water");
  await tap(/^Bottle/);
  await shoot("water-drink");
  await tap("Back");
  await tap(/^Containers/);
  await shoot("water-containers");
});

tour("settings", "sample", async ({ tap, type, shootAll }) => {
  await tap("Settings", "tab");
  await shootAll("settings");
  await tap(/^Profile/);
  await shootAll("settings-profile");
  await tap("Back");
  await tap(/^Goals/);
  await tap("Automatic water goal", "switch");
  await type("Calorie target", "1800");
  await shootAll("settings-goals");
});

tour("the largest figures", "", async ({ tap, type, shoot, shootAll }) => {
  await tap("Skip setup");
  await tap("Quick add");
  await type("Calories", "45000");
  await type("Name", "Donaudampfschifffahrtsgesellschaftskapitänsgeburtstagstorte");
  for (const macro of ["Protein", "Carbs", "Fat"]) await type(macro, "4999.9");
  await tap("Save");
  await tap("Dismiss");
  await shootAll("largest-today");
  await tap(/^Nutrition breakdown/);
  await shoot("largest-breakdown");
  await tap("Back");
  await tap("Progress", "tab");
  await shoot("largest-progress");
});
