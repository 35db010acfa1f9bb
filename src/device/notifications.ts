import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "@/src/i18n";
import type { NotificationsPort, ReminderResponse, Trigger } from "@/src/ports/notifications";
import { containerKinds } from "@/src/records/waterEntry";

const CHANNEL = "water";
const CATEGORY = "water";

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("reminders.switch"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function setUpPresentation(): Promise<void> {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await createChannel();
  await Notifications.setNotificationCategoryAsync(
    CATEGORY,
    containerKinds.map((kind) => ({
      identifier: kind,
      buttonTitle: t(`water.quickAdd.${kind}`),
      // An app that is not running hears of a button only if the button opens it.
      options: { opensAppToForeground: true },
    })),
  );
}

/** Such as `daily-9-30`. Scheduling under an id that is pending replaces that reminder. */
function idOf(trigger: Trigger): string {
  return Object.values(trigger).join("-");
}

function toNativeTrigger(trigger: Trigger): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.repeats === "never") return { type: DATE, date: trigger.timestamp };
  const { hour, minute } = trigger;
  if (trigger.repeats === "daily") return { type: DAILY, hour, minute };
  return { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute };
}

function toResponse({
  actionIdentifier,
  notification: { request, date },
}: Notifications.NotificationResponse): ReminderResponse {
  const shownAtMs = Platform.OS === "ios" ? Math.round(date * 1000) : date;
  return {
    deliveryId: `${request.identifier}-${shownAtMs}`,
    container: containerKinds.find((kind) => kind === actionIdentifier),
  };
}

export const notifications: NotificationsPort = {
  async isPermitted() {
    // On Android only `status`, not `granted`, takes in the switch in the phone's settings.
    const { status } = await Notifications.getPermissionsAsync();
    return status === "granted" && !(await isChannelBlocked());
  },

  async askPermission() {
    // Android does not ask on behalf of an app that has no channel.
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async schedule(reminders) {
    if (reminders.length > 0) await setUpPresentation();

    // What stays is never cancelled, so it survives the app being closed halfway through.
    const wanted = new Set(reminders.map(({ trigger }) => idOf(trigger)));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }

    for (const { title, body, trigger } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: idOf(trigger),
        content: { title, body, sound: true, categoryIdentifier: CATEGORY },
        trigger: { ...toNativeTrigger(trigger), channelId: CHANNEL },
      });
    }
  },

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  onResponse(listener) {
    function report(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(toResponse(response));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const atLaunch = Notifications.getLastNotificationResponse();
    if (atLaunch) report(atLaunch);
    return () => subscription.remove();
  },
};
