import type { Draft } from "@/src/records/fields";
import { PROFILE_ID, type Profile } from "@/src/records/profile";
import type { Transaction } from "@/src/storage/database";
import { readRecord, saveRecords } from "@/src/storage/records";
import { changeGoals } from "./goals";

export async function changeProfile(
  tx: Transaction,
  changes: Partial<Draft<Profile>>,
): Promise<void> {
  const profile = await readRecord(tx, "profile", PROFILE_ID);
  if (!profile) throw new Error("There is no profile before onboarding");
  await saveRecords(tx, "profile", [{ ...profile, ...changes }]);
  // The automatic water goal of a past day needs the activity level of that day.
  if (changes.activityLevel) await changeGoals(tx, { activityLevel: changes.activityLevel });
}
