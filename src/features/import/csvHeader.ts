import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import { csvFormats, lookalikes, type CsvFormat, type Field } from "./csvFormats";

/** `Fat (g)` has the name `fat` and the unit `g`. */
type Column = { index: number; name: string; unit?: string };

export type Header = { format: CsvFormat; columns: Partial<Record<Field, Column>> };

/** A heading or keyword as it is compared, whatever its case, spacing or full stop. */
export function keyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_]+/g, " ")
    .trim()
    .replace(/\.$/, "");
}

/** Undefined if these cells are not the header of any known format. */
export function readHeader(cells: string[]): Header | undefined {
  const all = cells.map(columnOf);
  const find = (names: string[]): Column | undefined =>
    names.map((name) => all.find((column) => column.name === name)).find(Boolean);

  const format = csvFormats.find(({ required }) => Object.values(required).every(find));
  if (!format) return undefined;

  const lookalike = lookalikes.find(({ names }) => names.every((name) => find([name])));
  if (lookalike) throw new FileRefusal(t(`import.${lookalike.problem}`));

  const fields = Object.entries({ ...format.optional, ...format.required });
  return {
    format,
    columns: Object.fromEntries(fields.map(([field, names]) => [field, find(names)])),
  };
}

function columnOf(heading: string, index: number): Column {
  const [name = "", unit] = keyword(heading)
    .replace(/^kilojoules$/, "calories (kj)")
    .split(/[()]/);
  return { index, name: name.trim(), unit: unit?.trim() };
}
