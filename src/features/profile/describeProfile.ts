import type { Formats } from "@/src/features/numbers/formats";
import { t } from "@/src/i18n";
import type { Profile } from "@/src/records/profile";
import { formatHeight } from "./heightField";

/** `165 cm · Moderate · Maintain` */
export function describeProfile(
  { heightCm, activityLevel, goalType }: Profile,
  formats: Formats,
): string {
  const height = heightCm === undefined ? [] : [formatHeight(heightCm, formats)];
  return [
    ...height,
    t(`profile.activityLevels.${activityLevel}`),
    t(`profile.goalTypes.${goalType}`),
  ].join(" · ");
}
