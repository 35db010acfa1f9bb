/** Tests start on a Thursday at half past twelve in Berlin. */
export const NOW = new Date("2027-01-07T12:30:00+01:00");
export const TODAY = "2027-01-07";
export const YESTERDAY = "2027-01-06";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
