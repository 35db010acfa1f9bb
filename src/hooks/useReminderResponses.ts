import { useEffect, useEffectEvent } from "react";
import { t } from "@/src/i18n";
import type { ReminderResponse } from "@/src/ports/notifications";
import { logReminderDrink } from "@/src/services/reminders";
import { reportFailure } from "./reportFailure";
import { useFormats } from "./useFormats";
import { useRecordActions } from "./useRecordActions";
import { useRuntime } from "./useRuntime";

/** Acts on a tapped reminder. One that launched the app waits until the app is `ready`. */
export function useReminderResponses(ready: boolean, openWater: () => void): void {
  const { database, device } = useRuntime();
  const { notifications } = device;
  const { announceAdded } = useRecordActions("waterEntry");
  const formats = useFormats();

  async function logDrink(response: Required<ReminderResponse>): Promise<void> {
    const drink = await database.write((tx) => logReminderDrink(tx, response));
    if (!drink) return;
    announceAdded(
      [drink.id],
      t("water.added", { amount: formats.amount(drink.ml, formats.volume) }),
    );
  }

  const onResponse = useEffectEvent(({ deliveryId, container }: ReminderResponse) => {
    if (container) reportFailure(logDrink({ deliveryId, container }));
    openWater();
    // Android leaves a reminder showing after its button is tapped. If it stays, nothing is lost.
    notifications.dismissDelivered().catch(() => undefined);
  });

  useEffect(() => {
    if (ready) return notifications.onResponse((response) => onResponse(response));
  }, [notifications, ready]);
}
