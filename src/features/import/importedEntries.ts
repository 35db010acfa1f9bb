import { t } from "@/src/i18n";
import type { Day, Draft } from "@/src/records/fields";
import type { TotalsEntry } from "@/src/records/foodEntry";
import { maxLength } from "@/src/records/limits";
import type { CsvFormat } from "./csvFormats";
import { keyword } from "./csvHeader";
import type { Eaten } from "./foodRows";

export type ImportedEntry = Draft<TotalsEntry>;

/** An id tells a daily summary from the foods that it sums up, so that no day counts twice. */
export const idPrefixes = { detail: "import-", summary: "summary-" };

export function isSummary({ id }: ImportedEntry): boolean {
  return id.startsWith(idPrefixes.summary);
}

/**
 * An id follows from the row and from how many like it came before. So a later export, or the same
 * one on another phone, gives the same ids, and two equal rows stay two entries.
 */
export function toEntries(rows: (Eaten & { date: Day })[], format: CsvFormat): ImportedEntry[] {
  const prefix = format.row === "day" ? idPrefixes.summary : idPrefixes.detail;
  const counts = new Map<string, number>();

  return rows.map(({ date, meal, label, nutrients }, index) => {
    // A meal's or day's total may have grown by the next export, and is still the same entry.
    const identity = [meal, keyword(label), format.row === "food" ? nutrients.kcal : "total"];
    const key = `${prefix}${date}-${fingerprint(identity.join("|"))}`;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return {
      id: `${key}-${count}`,
      date,
      meal,
      // A millisecond apart, which keeps the file's order.
      createdAt: new Date(Date.parse(date) + index).toISOString(),
      name: nameOf(label, format),
      ...nutrients,
    };
  });
}

function nameOf(label: string, format: CsvFormat): string | undefined {
  if (format.row === "food") return label || undefined;
  if (label === "") return t("import.dayTotal");
  return t("import.mealTotal", { meal: label }).slice(0, maxLength.name);
}

/** 32-bit FNV-1a, which only has to tell one day's rows apart. A change would import files anew. */
function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
