import { dayOf, oneDay } from "@/src/features/days/calendar";
import type { ReminderNeeds } from "@/src/features/reminders/planReminders";
import type { ReminderResponse } from "@/src/ports/notifications";
import { defaultContainers } from "@/src/records/containers";
import type { Day, Draft } from "@/src/records/fields";
import { reminderSettings, type ReminderSettings } from "@/src/records/reminderSettings";
import type { WaterEntry } from "@/src/records/waterEntry";
import type { Reader, Topic, Transaction } from "@/src/storage/database";
import { readSetting, saveSetting } from "@/src/storage/phoneSettings";
import { readRecord, readRecordsById, saveRecords } from "@/src/storage/records";
import { readWaterByDay, waterTopics } from "@/src/storage/waterEntries";
import { planTopics, readDayPlan } from "./dayPlans";

/** What `readReminderNeeds` depends on. */
export const reminderTopics: Topic[] = [reminderSettings.key, ...waterTopics, ...planTopics];

export async function readReminderNeeds(sql: Reader, today: Day): Promise<ReminderNeeds> {
  const settings = await readSetting(sql, reminderSettings);
  const silent = settings.enabled && settings.skipIfDone && (await isGoalReached(sql, today));
  return { settings, silentDay: silent ? today : null };
}

async function isGoalReached(sql: Reader, day: Day): Promise<boolean> {
  const { waterGoalMl } = await readDayPlan(sql, day);
  const drunkMl = await readWaterByDay(sql, oneDay(day));
  return (drunkMl[day] ?? 0) >= waterGoalMl;
}

export async function changeReminders(
  tx: Transaction,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const settings = await readSetting(tx, reminderSettings);
  await saveSetting(tx, reminderSettings, { ...settings, ...changes });
}

/** Logs what a reminder's button adds. Null if it has been logged before, even if since deleted. */
export async function logReminderDrink(
  tx: Transaction,
  { deliveryId, container }: Required<ReminderResponse>,
): Promise<Draft<WaterEntry> | null> {
  const id = `reminder-${deliveryId}`;
  const earlier = await readRecordsById(tx, "waterEntry", [id]);
  if (earlier.has(id)) return null;

  const sizes = (await readRecord(tx, "containers", defaultContainers.id)) ?? defaultContainers;
  const drink = {
    id,
    date: dayOf(tx.now),
    time: tx.now.toISOString(),
    ml: sizes[`${container}Ml`],
    kind: container,
  };
  await saveRecords(tx, "waterEntry", [drink]);
  return drink;
}
