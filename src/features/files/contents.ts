import type { Day, DaySpan } from "@/src/records/fields";
import type { RecordKind } from "@/src/records/kinds";

/** What a file holds. A kind that it has none of is left out. */
export type Contents = { counts: { kind: RecordKind; count: number }[]; span?: DaySpan };

type List = { kind: RecordKind; records: { id: string; deleted?: boolean; date?: Day }[] };

export function contentsOf(lists: List[]): Contents {
  const counts: Contents["counts"] = [];
  const dates = new Set<Day>();
  for (const { kind, records } of lists) {
    const live = records.filter(({ deleted }) => !deleted);
    if (live.length > 0) counts.push({ kind, count: live.length });
    for (const { date } of live) if (date) dates.add(date);
  }
  const [from, ...later] = [...dates].sort();
  return { counts, span: from ? { from, to: later.at(-1) ?? from } : undefined };
}
