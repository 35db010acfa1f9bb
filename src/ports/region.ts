import type { UnitSystem } from "@/src/records/profile";

export type Separators = { decimal: string; group: string };

/** The phone's language and region settings. */
export type Region = {
  /** A two-letter code, such as `de`. */
  language: string;
  separators: Separators;
  units: UnitSystem;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};
