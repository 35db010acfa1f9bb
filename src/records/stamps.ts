/** Older than any edit: onboarding's skipped answers and cached foods. */
export const UNEDITED_STAMP = new Date(0).toISOString();

/** Onboarding's entered answers beat its defaults, and lose to any edit that an account holds. */
export const ONBOARDING_STAMP = new Date(1).toISOString();

/** An edit is always newer than the version it replaces, even if the clock has gone back. */
export function nextStamp(now: Date, previous: string = ONBOARDING_STAMP): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
