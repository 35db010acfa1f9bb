import type { RecordKind, RecordOf } from "@/src/records/kinds";
import { readRecord } from "@/src/storage/records";
import { useStored } from "./useStored";

/** Undefined while it loads, and null if there is none. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): RecordOf[Kind] | null | undefined {
  return useStored(["record", kind, id], [kind], (sql) => readRecord(sql, kind, id));
}
