import type { RecordKind, RecordOf } from "./kinds";

/**
 * Which of two versions of a record to keep: the later one, and on a tie the one already held.
 * For a day's steps the higher count comes first, or an idle phone would erase a long walk.
 */
export function pickWinner<Version extends RecordOf[RecordKind]>(
  held: Version,
  offered: Version,
): Version {
  if (stepsOf(offered) !== stepsOf(held)) return stepsOf(offered) > stepsOf(held) ? offered : held;
  return offered.updatedAt > held.updatedAt ? offered : held;
}

function stepsOf(record: RecordOf[RecordKind]): number {
  return "steps" in record ? record.steps : 0;
}
