import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "@/src/device/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  SchedulableTriggerInputTypes: { DAILY: "daily", WEEKLY: "weekly", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted", granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

const daily = { repeats: "daily", hour: 9, minute: 30 };
const schedule = (trigger) =>
  notifications.schedule([{ title: "Water?", body: "A sip.", trigger }]);

/** iOS dates a notification in seconds, and Android in milliseconds. */
function aResponse(actionIdentifier) {
  const date = Platform.OS === "ios" ? 1799310600.1234 : 1799310600123;
  return { actionIdentifier, notification: { date, request: { identifier: "daily-9-30" } } };
}

it.each([
  [daily, { type: "daily", hour: 9, minute: 30 }],
  [
    { ...daily, repeats: "weekly", weekday: 0 },
    { type: "weekly", weekday: 1, hour: 9, minute: 30 },
  ],
  [
    { repeats: "never", timestamp: 1799400000000 },
    { type: "date", date: 1799400000000 },
  ],
])("schedules %j as %j", async (trigger, native) => {
  await schedule(trigger);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ ...native, channelId: "water" });
});

it("cancels only what is no longer wanted", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "daily-9-30" },
    { identifier: "daily-11-30" },
  ]);
  await schedule(daily);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["daily-11-30"]]);
});

it("gives a reminder two buttons that open the app", async () => {
  await schedule(daily);
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [
      { identifier: "glass", buttonTitle: "+ Glass", options },
      { identifier: "bottle", buttonTitle: "+ Bottle", options },
    ],
  );
});

it("shows a reminder while the app is open", async () => {
  await schedule(daily);
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it.each([
  ["granted", true],
  ["denied", false],
  ["undetermined", false],
])("goes by a status of %s, whatever `granted` says", async (status, permitted) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, granted: true });
  expect(await notifications.isPermitted()).toBe(permitted);
});

it("reports the button that launched the app, and clears it", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(aResponse("glass"));
  const listener = jest.fn();
  notifications.onResponse(listener);
  expect(listener).toHaveBeenCalledWith({
    deliveryId: "daily-9-30-1799310600123",
    container: "glass",
  });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a tap on the reminder itself without a container", () => {
  const listener = jest.fn();
  notifications.onResponse(listener);
  const [emit] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emit(aResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
  expect(listener).toHaveBeenCalledWith({ deliveryId: "daily-9-30-1799310600123" });
});

if (Platform.OS === "android") {
  it("creates the channel before it asks for permission", async () => {
    await notifications.askPermission();
    const [created] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(created).toBeLessThan(asked);
  });

  it("is not permitted while its channel is turned off", async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance });
    expect(await notifications.isPermitted()).toBe(false);
  });
}
