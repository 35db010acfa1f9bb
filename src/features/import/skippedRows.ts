export type SkipReason =
  | "deleted"
  | "exercise"
  | "total"
  | "misaligned"
  | "notDate"
  | "noCalories"
  | "notNumber"
  | "ambiguousNumber"
  | "unknownUnit"
  | "outOfRange"
  | "secondWeight";

/** Why a row is left out, with the cell at fault if there is one. */
export type Skip = { reason: SkipReason; cell?: string };

export type SkippedRow = Skip & { line: number };

/** The rows of one file that share a reason. `cell` is the first one's. */
export type SkippedGroup = Skip & { file: string; lines: number[] };

export function groupSkipped(file: string, rows: SkippedRow[]): SkippedGroup[] {
  const groups = new Map<SkipReason, SkippedGroup>();
  for (const { line, reason, cell } of rows) {
    const group = groups.get(reason) ?? { file, reason, cell, lines: [] };
    group.lines.push(line);
    groups.set(reason, group);
  }
  return [...groups.values()];
}
