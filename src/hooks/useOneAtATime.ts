import { useRef } from "react";

/** Starts a task unless the last one is still running, so that a double tap does it once. */
export function useOneAtATime(): (task: () => Promise<unknown>) => void {
  const running = useRef(false);
  return (task) => {
    if (running.current) return;
    running.current = true;
    void task().finally(() => {
      running.current = false;
    });
  };
}
