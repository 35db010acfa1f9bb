import { tour } from "./tour";

tour("onboarding", "", async ({ page, tap, type, shoot, shootAll }) => {
  await page.getByText("Get started").waitFor();
  await shootAll("onboarding-1-welcome");
  await tap("Get started");
  await tap("Female", "radio");
  await type("Birth year", "1992");
  await type("Height", "170");
  await type("Weight", "72,4");
  await shootAll("onboarding-2-body");
  await tap("Imperial", "radio");
  await type("Birth year", "92");
  await tap("Next");
  await shoot("onboarding-2-body-imperial-error");
  await type("Birth year", "1992");
  await tap("Next");
  await shoot("onboarding-3-habits");
  await tap("Next");
  await shootAll("onboarding-4-targets");
  await tap("Start my diary");
  await page.getByText("+ Glass").waitFor();
  await shootAll("onboarding-5-first-day");
  await tap("Water", "tab");
  await shoot("onboarding-6-first-water");
});

tour("a diary that won't open", "storageBroken", async ({ page, shoot }) => {
  await page.getByText("Retry").waitFor();
  await shoot("trouble");
});
