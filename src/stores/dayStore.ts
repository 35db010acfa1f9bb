import { create } from "zustand";
import type { Day } from "@/src/records/fields";

type DayState = { today: Day; selected: Day };

/** `startDay` gives it real dates before the first screen is drawn. */
export const useDayStore = create<DayState>(() => ({ today: "", selected: "" }));

export function startDay(today: Day): void {
  useDayStore.setState({ today, selected: today });
}

export function selectDay(selected: Day): void {
  useDayStore.setState({ selected });
}
