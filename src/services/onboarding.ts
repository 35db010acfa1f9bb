import { dayOf } from "@/src/features/days/calendar";
import { defaultGoals, unknownPerson, type Person } from "@/src/features/goals/suggestTargets";
import { defaultContainers } from "@/src/records/containers";
import type { Targets } from "@/src/records/goals";
import { recordSchemas, sameContent, type DraftOf, type RecordKind } from "@/src/records/kinds";
import { PROFILE_ID, type UnitSystem } from "@/src/records/profile";
import { ONBOARDING_STAMP, UNEDITED_STAMP } from "@/src/records/stamps";
import type { Transaction } from "@/src/storage/database";
import { putRecords, readRecord } from "@/src/storage/records";
import { saveWeight } from "./weights";

/** Whatever is missing was skipped. */
export type OnboardingAnswers = { person?: Person; targets?: Targets; units?: UnitSystem };

/** Gives a diary the profile, goals and containers that it lacks. With a profile, it is set up. */
export async function setUpDiary(
  tx: Transaction,
  phoneUnits: UnitSystem,
  { person = unknownPerson, targets, units = phoneUnits }: OnboardingAnswers = {},
): Promise<void> {
  const { weightKg, ...profile } = person;
  await seed(tx, "goals", defaultGoals, { ...targets, activityLevel: person.activityLevel });
  await seed(tx, "containers", defaultContainers, {});
  await seed(
    tx,
    "profile",
    { id: PROFILE_ID, ...unknownPerson, units: phoneUnits },
    { ...profile, units },
  );
  if (weightKg !== undefined) await saveWeight(tx, { date: dayOf(tx.now), kg: weightKg });
}

/**
 * These records are stamped before any real edit, so that a new install never overwrites what an
 * account holds, and defaults never beat answers.
 */
async function seed<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  defaults: DraftOf[Kind],
  answers: Partial<DraftOf[Kind]>,
): Promise<void> {
  if (await readRecord(tx, kind, defaults.id)) return;
  const skipped = recordSchemas[kind].parse({
    ...defaults,
    deleted: false,
    updatedAt: UNEDITED_STAMP,
  });
  const entered = recordSchemas[kind].parse({
    ...skipped,
    ...answers,
    updatedAt: ONBOARDING_STAMP,
  });
  await putRecords(tx, kind, [sameContent(entered, skipped) ? skipped : entered], {
    pending: true,
  });
}
