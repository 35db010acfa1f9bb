import { screen } from "@testing-library/react-native";
import { version } from "@/package.json";
import { launchSignedIn } from "@/tests/support/account";
import { launchApp } from "@/tests/support/app";
import { openSetting, tap } from "@/tests/support/user";

it("gives the app's version", async () => {
  await launchApp();
  await openSetting("Privacy and About");
  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

it("links to Open Food Facts and its licence", async () => {
  const app = await launchApp();
  await openSetting("Privacy and About");
  await tap("Open Food Facts");
  await tap("Open Database License");
  expect(app.device.links.opened).toEqual([
    "https://world.openfoodfacts.org",
    "https://opendatacommons.org/licenses/odbl/1-0/",
  ]);
});

it("names food lookups but no account in a build without accounts", async () => {
  await launchApp({ parts: { cloud: null } });
  await openSetting("Privacy and About");
  expect(screen.getByText(/Search words and barcodes go to Open Food Facts/)).toBeVisible();
  expect(screen.queryByText(/Firebase/)).toBeNull();
});

it("says where an account's data goes in a build with accounts", async () => {
  await launchSignedIn();
  await openSetting("Privacy and About");
  expect(screen.getByText(/e-mail address and diary go to the publisher's Firebase/)).toBeVisible();
});
