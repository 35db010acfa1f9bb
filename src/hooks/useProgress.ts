import { useIsFocused } from "@react-navigation/native";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { progressTopics, readProgress } from "@/src/services/progress";
import { useToday } from "./useDays";
import { useStored } from "./useStored";

/** It rests while its screen is hidden, so that logging never redraws the charts. */
export function useProgress(): ProgressDay[] | undefined {
  const today = useToday();
  const resting = !useIsFocused();
  return useStored(["progress", today], progressTopics, (sql) => readProgress(sql, today), {
    resting,
  });
}
