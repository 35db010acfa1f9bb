import { useRef } from "react";
import { reportFailure } from "./reportFailure";

/** Starts a task unless the last one is still running, so that a double tap does it once. */
export function useOneAtATime(): (task: () => Promise<unknown>) => void {
  const running = useRef(false);
  return (task) => {
    if (running.current) return;
    running.current = true;
    reportFailure(task().finally(() => (running.current = false)));
  };
}
