import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "@/index";
import { settle, tap } from "@/tests/support/user";

// The entry and every adapter are real. Only native modules that jest-expo leaves empty are mocked.

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.requireActual("@/tests/support/nodeSqlite").memorySqlite().open,
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-sensors", () => ({}));
jest.mock("react-native-health-connect", () => ({}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => {},
}));
// Jest cannot load Firebase's React Native build. Without settings, the app must call none of it.
jest.mock("firebase/app", () => ({}));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/functions", () => ({}));

it("boots, and logs a glass of water without the network", async () => {
  const requests = jest.spyOn(global, "fetch");
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await settle();

  await tap("Skip setup");
  await tap("+ Glass");

  expect(screen.getByText(/\(13%\)$/)).toBeVisible();
  expect(requests).not.toHaveBeenCalled();
});
