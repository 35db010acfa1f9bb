import type { Draft } from "@/src/records/fields";
import { PROFILE_ID, type Profile } from "@/src/records/profile";
import { setUpDiary, type OnboardingAnswers } from "@/src/services/onboarding";
import { changeProfile } from "@/src/services/profile";
import { useRecord } from "./useRecord";
import { useRuntime } from "./useRuntime";

/** Null until onboarding is done. */
export function useProfile(): Profile | null | undefined {
  return useRecord("profile", PROFILE_ID);
}

export function useIsSetUp(): boolean {
  return Boolean(useProfile());
}

export function useNeedsSetUp(): boolean {
  return !useIsSetUp();
}

export function useChangeProfile(): (changes: Partial<Draft<Profile>>) => Promise<void> {
  const { database } = useRuntime();
  return (changes) => database.write((tx) => changeProfile(tx, changes));
}

export function useSetUpDiary(): (answers?: OnboardingAnswers) => Promise<void> {
  const { database, device } = useRuntime();
  return (answers) => database.write((tx) => setUpDiary(tx, device.region.units, answers));
}
