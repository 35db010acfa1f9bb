import { createFormats, type Formats } from "@/src/features/numbers/formats";
import type { UnitSystem } from "@/src/records/profile";
import { useProfile } from "./useProfile";
import { useRuntime } from "./useRuntime";

/** `units` is for onboarding, where they are chosen before there is a profile to hold them. */
export function useFormats(units?: UnitSystem): Formats {
  const { region } = useRuntime().device;
  const profile = useProfile();
  return createFormats(units ?? profile?.units ?? region.units, region);
}
