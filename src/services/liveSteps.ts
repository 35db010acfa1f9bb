import { dayOf } from "@/src/features/days/calendar";
import type { Clock } from "@/src/ports/clock";
import type { LiveStepSensor } from "@/src/ports/steps";
import type { Day } from "@/src/records/fields";
import type { DaySteps } from "@/src/records/stepSettings";

/** The sensor reports every step, which is too often to write to disk. */
const BATCH_MS = 5000;

/**
 * Turns the sensor's rising count into batches of new steps. The first reading, and each day's
 * first, only sets the mark to count from: after a night in the background it holds yesterday's
 * steps too. Returns the function that stops watching.
 */
export function watchLiveSteps(
  sensor: LiveStepSensor,
  clock: Clock,
  onBatch: (batch: DaySteps) => void,
): () => void {
  let mark: { day: Day; count: number } | undefined;
  let steps = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endBatch(): void {
    if (mark && steps > 0) onBatch({ day: mark.day, steps });
    steps = 0;
    clearTimeout(timer);
    timer = undefined;
  }

  const unwatch = sensor.watch((count) => {
    const day = dayOf(clock.now());
    if (mark?.day === day) {
      steps += count - mark.count;
      timer ??= setTimeout(endBatch, BATCH_MS);
    } else {
      endBatch();
    }
    mark = { day, count };
  });

  return () => {
    unwatch();
    endBatch();
  };
}
