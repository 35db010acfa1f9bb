import { z } from "zod";
import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import {
  FORMAT_VERSION,
  recordKinds,
  recordSchemas,
  type RecordKind,
  type RecordOf,
} from "@/src/records/kinds";

export type AnyRecord = RecordOf[RecordKind];

/** Each kind of record with its list. */
export type Backup<Item = AnyRecord> = { kind: RecordKind; records: Item[] }[];

const APP = "brimful";

/** All that every format version has in common. */
const labelSchema = z.object({ app: z.literal(APP), formatVersion: z.int().positive() });
const listsSchema = z.object({
  records: z.partialRecord(z.enum(recordKinds), z.array(z.unknown())),
});

/** Takes records that are JSON already, and gives each a line. */
export function writeBackup(backup: Backup<string>, now: Date): string {
  const lists = backup.map(({ kind, records }) => `"${kind}":[\n${records.join(",\n")}\n]`);
  const label = `"app":"${APP}","formatVersion":${FORMAT_VERSION},"exportedAt":"${now.toISOString()}"`;
  return `{${label},"records":{\n${lists.join(",\n")}\n}}\n`;
}

/** The lists in an export. Each of their items has yet to pass `checkRecord`. */
export function openBackup(text: string): Backup<unknown> {
  const json = parseJson(text);
  const label = labelSchema.safeParse(json).data;
  if (!label) throw new FileRefusal(t("restore.unknown"));
  if (label.formatVersion > FORMAT_VERSION) throw new FileRefusal(t("restore.newer"));

  const lists = listsSchema.safeParse(json).data?.records;
  if (!lists) throw new FileRefusal(t("restore.damaged"));
  return recordKinds.map((kind) => ({ kind, records: lists[kind] ?? [] }));
}

function parseJson(text: string): unknown {
  if (text.trim() === "") throw new FileRefusal(t("file.empty"));
  try {
    return JSON.parse(text);
  } catch {
    throw new FileRefusal(t(text.includes(`"${APP}"`) ? "restore.damaged" : "restore.unknown"));
  }
}

/** `earlier` holds the records above this one in its list, by id. */
export function checkRecord(
  kind: RecordKind,
  item: unknown,
  earlier: ReadonlyMap<string, AnyRecord>,
): AnyRecord {
  const { data: record, error } = recordSchemas[kind].safeParse(item);
  if (record && !earlier.has(record.id)) return record;

  const place = { list: kind, position: earlier.size + 1 };
  if (record) throw new FileRefusal(t("restore.repeatedRecord", place));
  const field = faultyField(error.issues);
  throw new FileRefusal(t(field ? "restore.badField" : "restore.badRecord", { ...place, field }));
}

function faultyField([issue]: z.core.$ZodIssue[]): string {
  if (issue?.code !== "invalid_union") return issue?.path.join(".") ?? "";
  // An entry has two shapes. The one with fewer faults is the one that was meant.
  const [nearest = []] = [...issue.errors].sort((a, b) => a.length - b.length);
  return faultyField(nearest);
}
