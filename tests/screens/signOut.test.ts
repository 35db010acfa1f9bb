import { screen } from "@testing-library/react-native";
import { BOB, launchSignedIn, PASSWORD, submitCredentials } from "@/tests/support/account";
import { aFood, eat } from "@/tests/support/diary";
import { openSetting, returnToApp, tap } from "@/tests/support/user";

const seed = (tx) => eat(tx, aFood());

it("keeps the diary when asked to", async () => {
  const app = await launchSignedIn({ seed });
  await openSetting("Sign out");
  await tap(/^Keep it/);
  expect(screen.getByRole("button", { name: /^Sign in/ })).toBeVisible();
  expect(await app.stored("foodEntry")).toHaveLength(1);
});

it("syncs one last time, erases the diary and returns to onboarding", async () => {
  const app = await launchSignedIn();
  await tap(/^\+ Glass/);
  await openSetting("Sign out");
  await tap(/^Erase it/);
  await tap("Erase");
  expect(app.uploaded("waterEntry")).toHaveLength(1);
  expect(await app.stored("waterEntry")).toEqual([]);
  expect(screen.getByRole("button", { name: "I have an account" })).toBeVisible();
});

it("says how many changes erasing would lose", async () => {
  const { line } = await launchSignedIn();
  line.down = true;
  await tap(/^\+ Glass/);
  await openSetting("Sign out");
  expect(screen.getByText("1 change has not synced, and would be lost")).toBeVisible();
});

describe("signing in to another account afterwards", () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn({ seed });
    app.server.register(BOB, PASSWORD);
    await openSetting("Sign out");
    await tap(/^Keep it/);
    await tap(/^Sign in/);
    await submitCredentials(BOB);
  });

  it("uploads nothing while the question is open, and asks it again on Today", async () => {
    await tap("Back");
    await returnToApp();
    expect(screen.getByText("Sync is waiting for your choice")).toBeVisible();
    expect(app.uploaded("foodEntry", BOB)).toEqual([]);
  });

  it("uploads the diary when asked to add it", async () => {
    await tap(/^Add it to this account/);
    expect(app.uploaded("foodEntry", BOB)).toHaveLength(1);
    expect(screen.getByRole("heading", { name: "Lunch, 200 kcal" })).toBeVisible();
  });

  it("starts an empty account's onboarding when asked to erase it", async () => {
    await tap(/^Erase it from this phone/);
    await tap("Erase");
    expect(await app.stored("foodEntry")).toEqual([]);
    expect(screen.getByText(/has no diary yet/)).toBeVisible();
  });
});
