import { tour } from "./tour";

tour("quick add and copy", "sample", async ({ tap, type, shoot }) => {
  await tap("Quick add");
  await type("Calories", "600");
  await shoot("quick-add");
  await tap("Save");
  await tap("More for Breakfast");
  await shoot("meal-menu");
  await tap("Copy meal");
  await shoot("copy");
  await tap("Copy");
  await tap("Add to Breakfast");
  await tap(/^Flat white/);
  await tap("Star");
  await tap("Count toward water", "switch");
  await shoot("portion-drink");
  await tap("Save");
  await tap("Add to Breakfast");
  await tap("Log Greek yogurt");
  await shoot("add-food-logged");
});

tour("recipes", "sample", async ({ tap, type, shoot, shootAll }) => {
  await tap("Add to Dinner");
  await tap("My Foods", "tab");
  await shoot("add-food-my-foods");
  await tap("Create recipe");
  await shoot("recipe-empty");
  await type("Name", "Salmon bowl");
  await tap("Add ingredient");
  await tap("Log Baked salmon");
  await tap(/^Log Roast vegetables/);
  await shoot("recipe-ingredients");
  await tap("Back");
  await tap(/^Baked salmon/);
  await shoot("recipe-ingredient");
  await tap("Back");
  await type("Servings", "2");
  await shootAll("recipe");
});
