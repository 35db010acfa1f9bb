import { useEffect, useState } from "react";
import { dayOf, msUntilMidnight } from "@/src/features/days/calendar";
import type { Day } from "@/src/records/fields";
import { selectDay, startDay, useDayStore } from "@/src/stores/dayStore";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";

export function useToday(): Day {
  return useDayStore((state) => state.today);
}

/** The day that the diary is open at. */
export function useSelectedDay(): [Day, (day: Day) => void] {
  return [useDayStore((state) => state.selected), selectDay];
}

/** Turns the diary to the new day at midnight, and on return to the app. */
export function useDayRollover(): void {
  const { clock } = useRuntime().device;
  const [checkedAt, setCheckedAt] = useState(() => clock.now());

  useOnReturn(() => setCheckedAt(clock.now()));

  useEffect(() => {
    const today = dayOf(checkedAt);
    if (today !== useDayStore.getState().today) startDay(today);
    const timer = setTimeout(() => setCheckedAt(clock.now()), msUntilMidnight(checkedAt));
    return () => clearTimeout(timer);
  }, [clock, checkedAt]);
}
