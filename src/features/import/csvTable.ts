import { parse } from "papaparse";
import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import type { Field } from "./csvFormats";
import { readHeader, type Header } from "./csvHeader";

export type Row = {
  /** Where the row starts in the file, counted from 1. */
  line: number;
  cells: Partial<Record<Field, string>>;
  /** False if the cells may not lie under their headings, or the file ends amid them. */
  aligned: boolean;
};

export type Table = Header & { delimiter: string; rows: Row[] };

type Layout = { header: Header; delimiter: string; rowsAbove: number; width: number };

const DELIMITERS = [",", ";", "\t"];
/** Room for a title and export details above the header. */
const HEAD = { rows: 30, characters: 50_000 };
/** papaparse sees a quote only straight after the delimiter. A doubled quote is part of a text. */
const SPACE_BEFORE_QUOTE = /([,;]) +(?="(?!"[^,;\n]))/g;

/** The rows under the first known header, without the blank ones. Undefined if there is none. */
export function readTable(saved: string): Table | undefined {
  const text = saved.replace(/\r\n?/g, "\n").replace(SPACE_BEFORE_QUOTE, "$1");
  const layout = findLayout(text.slice(0, HEAD.characters));
  return layout && { ...layout.header, delimiter: layout.delimiter, rows: readRows(text, layout) };
}

/** The delimiter is the one that yields a header. A guess from the data trips on decimal commas. */
function findLayout(head: string): Layout | undefined {
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(head, { delimiter, newline: "\n", preview: HEAD.rows });
    for (const [rowsAbove, cells] of data.entries()) {
      const header = readHeader(cells);
      if (header) return { header, delimiter, rowsAbove, width: cells.length };
    }
  }
  return undefined;
}

function readRows(text: string, { header, delimiter, rowsAbove, width }: Layout): Row[] {
  const lines = splitRows(text, delimiter)
    .slice(rowsAbove + 1)
    .filter(({ values }) => values.some((value) => value.trim() !== ""));
  const columns = Object.entries(header.columns).filter(([, column]) => column);
  const lastColumn = Math.max(...columns.map(([, { index }]) => index));
  const allEndInDelimiter = lines.every(({ values }) => values[width]?.trim() === "");
  const unfinished = text.endsWith("\n") ? undefined : lines.at(-1)?.line;

  return lines.map(({ line, values }) => {
    const overflows = values.length > (allEndInDelimiter ? width + 1 : width);
    const cutOff = line === unfinished && values.length <= lastColumn;
    const cells = columns.map(([field, { index }]) => [field, values[index]?.trim() ?? ""]);
    return { line, cells: Object.fromEntries(cells), aligned: !overflows && !cutOff };
  });
}

function splitRows(text: string, delimiter: string): { line: number; values: string[] }[] {
  const { data, errors } = parse<string[]>(text, { delimiter, newline: "\n" });
  const misquoted = new Set(errors.map(({ row }) => row));
  let nextLine = 1;
  return data.map((values, index) => {
    const line = nextLine;
    nextLine += values.join("").split("\n").length;
    // A stray quote within a line is only a character. An open one swallows the rows below it.
    if (misquoted.has(index) && nextLine > line + 1) {
      throw new FileRefusal(t("import.openQuote", { line }));
    }
    return { line, values };
  });
}
