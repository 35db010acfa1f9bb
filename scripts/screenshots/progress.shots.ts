import { tour } from "./tour";

tour("breakdown and weight", "sample", async ({ tap, shoot, shootAll }) => {
  await tap(/^Nutrition breakdown/);
  await shootAll("breakdown");
  await tap("Back");
  await tap("Settings", "tab");
  await tap(/^Add weight/);
  await shoot("weight-add");
});
