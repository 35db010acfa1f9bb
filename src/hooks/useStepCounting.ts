import { useEffect, useState } from "react";
import { createStepCounter } from "@/src/services/stepCounter";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";

/** Keeps the diary's steps up to date for as long as the app runs. */
export function useStepCounting(): void {
  const { database, device } = useRuntime();
  const [counter] = useState(() => createStepCounter(database, device));

  useEffect(() => counter.start(), [counter]);
  useOnReturn(counter.refresh);
}
