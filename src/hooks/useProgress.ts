import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { progressTopics, readProgress } from "@/src/services/progress";
import { useToday } from "./useDays";
import { useRuntime } from "./useRuntime";

/** Unlike a `useStored` read, it rests while its screen is hidden, and catches up on return. */
export function useProgress(): ProgressDay[] | undefined {
  const { database } = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: ["progress", today],
    queryFn: () => database.read((sql) => readProgress(sql, today)),
    meta: { topics: progressTopics },
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
