import type { Clock } from "@/src/ports/clock";
import {
  MAX_PENDING,
  type NotificationsPort,
  type Reminder,
  type ReminderResponse,
  type Trigger,
} from "@/src/ports/notifications";
import type { ContainerKind } from "@/src/records/waterEntry";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createSwitch, type StandIn } from "../devSwitch";

type Delivery = Reminder & { at: Date; deliveryId: string };

export type NotificationsStandIn = StandIn<
  NotificationsPort,
  "notificationsDenied" | "notificationsSlow" | "notificationsBroken" | "remindNow"
> & {
  /** Every reminder that has fired, oldest first. */
  delivered: Delivery[];
  /** The latest one, until it is dismissed. */
  showing: StoreApi<Delivery | null>;
  /** Taps the latest reminder, or one of its buttons. The app need not be running. */
  respond: (container?: ContainerKind) => void;
};

const SLOW_CALL_MS = 100;
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** As on Android, a time that the clocks jump over fires late. */
function nextFiring(trigger: Trigger, now: Date): number | undefined {
  if (trigger.repeats === "never") {
    return trigger.timestamp > now.getTime() ? trigger.timestamp : undefined;
  }
  for (let date = now.getDate(); ; date++) {
    const moment = new Date(now.getFullYear(), now.getMonth(), date, trigger.hour, trigger.minute);
    const isItsDay = trigger.repeats === "daily" || trigger.weekday === moment.getDay();
    if (isItsDay && moment > now) return moment.getTime();
  }
}

/** Fires triggers as time passes, whether or not the app is running. */
export function createNotificationsStandIn(clock: Clock): NotificationsStandIn {
  const switches = {
    notificationsDenied: createSwitch("Notifications are denied"),
    notificationsSlow: createSwitch("Scheduling reminders is slow"),
    notificationsBroken: createSwitch("Scheduling reminders fails"),
    remindNow: createSwitch("Show a pending reminder now"),
  };
  const pending = new Map<Reminder, ReturnType<typeof setTimeout>>();
  const delivered: Delivery[] = [];
  const showing = createStore<Delivery | null>(() => null);
  const unheard: ReminderResponse[] = [];
  let listener: ((response: ReminderResponse) => void) | undefined;

  function deliver(reminder: Reminder): void {
    const at = clock.now();
    const delivery = { ...reminder, at, deliveryId: String(at.getTime()) };
    delivered.push(delivery);
    showing.setState(delivery, true);
  }

  function arm(reminder: Reminder): void {
    const firing = nextFiring(reminder.trigger, clock.now());
    if (firing === undefined) {
      pending.delete(reminder);
      return;
    }
    const wait = Math.min(firing - clock.now().getTime(), LONGEST_TIMEOUT_MS);
    const timer = setTimeout(() => {
      if (clock.now().getTime() >= firing) deliver(reminder);
      arm(reminder);
    }, wait);
    pending.set(reminder, timer);
  }

  function reportResponses(): void {
    if (listener) unheard.splice(0).forEach(listener);
  }

  switches.remindNow.subscribe((on) => {
    const [reminder] = pending.keys();
    if (on && reminder) deliver(reminder);
    switches.remindNow.set(false);
  });

  return {
    switches,
    delivered,
    showing,
    isPermitted: async () => !switches.notificationsDenied.isOn(),
    askPermission: () => Promise.resolve(),
    async schedule(reminders) {
      pending.forEach((timer) => clearTimeout(timer));
      pending.clear();
      for (const reminder of reminders) {
        if (switches.notificationsSlow.isOn())
          await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_MS));
        if (switches.notificationsBroken.isOn()) throw new Error("Failed to schedule");
        if (pending.size === MAX_PENDING) throw new Error("Too many pending notifications");
        arm(reminder);
      }
    },
    dismissDelivered: async () => showing.setState(null, true),
    onResponse(next) {
      listener = next;
      reportResponses();
      return () => (listener = undefined);
    },
    respond(container) {
      const latest = delivered.at(-1);
      if (!latest) throw new Error("No reminder has fired");
      unheard.push({ deliveryId: latest.deliveryId, container });
      reportResponses();
    },
  };
}
