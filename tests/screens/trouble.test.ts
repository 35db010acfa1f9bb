import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { tap } from "@/tests/support/user";

it("explains a diary that won't open, and opens it whole on Retry", async () => {
  const app = await launchApp({ on: ["storageBroken"], seed: (tx) => eat(tx, aFood()) });
  expect(screen.getByText("Your diary won't open")).toBeVisible();
  app.switches.storageBroken.set(false);
  await tap("Retry");
  expect(screen.getByRole("heading", { name: "Lunch, 200 kcal" })).toBeVisible();
});

it("leaves a diary that a newer version wrote untouched", async () => {
  const app = await launchApp({
    async seed(tx) {
      await eat(tx, aFood());
      await tx.script("PRAGMA user_version = 99");
    },
  });
  await tap("Retry");
  expect(screen.getByText("Update Brimful")).toBeVisible();
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("catches a screen that fails, and recovers on Retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await launchApp();
  app.switches.storageBroken.set(true);
  await tap(/^Wednesday 6 January/);
  expect(screen.getByText("Something went wrong")).toBeVisible();
  app.switches.storageBroken.set(false);
  await tap("Retry");
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
});
