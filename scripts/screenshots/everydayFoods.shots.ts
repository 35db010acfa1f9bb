import { tour } from "./tour";

tour("everyday foods", "sample", async ({ tap, type, flip, shoot }) => {
  await tap("Add to Lunch");
  await type("Search foods", "potato");
  await shoot("everyday-results");
  await flip("Offline");
  await shoot("everyday-offline");
  await tap("Search everyday foods");
  await tap(/^Potato, boiled/);
  await shoot("everyday-portion");
});

tour("typing a meal", "sample", async ({ tap, type, shoot, shootAll }) => {
  await tap("Add to Breakfast");
  await type("Search foods", "2 eggs, 1 slice toast and 200ml milk");
  await shoot("typed-meal");
  await tap(/^Toast.*change food/);
  await shoot("typed-meal-foods");
  await tap("Close");
  await type("Search foods", "a bowl of lentils, 2 samosas, 1 lassi, 90g pork shoulder");
  await tap("Leave out “lassi”");
  await shootAll("typed-meal-unsettled");
});
