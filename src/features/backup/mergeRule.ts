import { sameContent } from "@/src/records/kinds";
import { pickWinner } from "@/src/records/winner";
import type { AnyRecord } from "./backupFile";

/**
 * What restoring does with one record of a file.
 * - `add`: the phone does not have it.
 * - `replace`, `remove`: the file's version wins, and is an edit or a deletion.
 * - `keep`: the phone's version is the same, or wins.
 * - `deletedSince`: the phone's deletion wins, unless the person wants the record back.
 */
export type MergeOutcome = "add" | "replace" | "remove" | "keep" | "deletedSince";

export function mergeOutcome(fromFile: AnyRecord, stored: AnyRecord | undefined): MergeOutcome {
  if (!stored || "cachedAt" in stored) return "add";
  if (sameContent(fromFile, stored) || (fromFile.deleted && stored.deleted)) return "keep";
  // The file wins a tie, because every install stamps its onboarding alike.
  if (pickWinner(fromFile, stored) === stored) return stored.deleted ? "deletedSince" : "keep";
  if (stored.deleted) return "add";
  return fromFile.deleted ? "remove" : "replace";
}
