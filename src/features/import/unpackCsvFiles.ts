import { textOf } from "@/src/features/files/fileText";
import { FileRefusal } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import type { PickedFile } from "@/src/ports/files";
import { unzipCsv } from "./unzipCsv";

export type CsvFile = { name: string; text: string };

/** Every ZIP starts with "PK". */
const ZIP_START = [0x50, 0x4b];

/** The file itself or, if it is a ZIP, the CSV files in it. */
export function unpackCsvFiles({ name, bytes }: PickedFile): CsvFile[] {
  const isZip = ZIP_START.every((byte, index) => bytes[index] === byte);
  if (!isZip) return [{ name, text: textOf(bytes) }];

  const files = Object.entries(unzipCsv(bytes));
  if (files.length === 0) throw new FileRefusal(t("import.noCsv"));
  return files.map(([path, content]) => ({
    name: path.slice(path.lastIndexOf("/") + 1),
    text: textOf(content),
  }));
}
