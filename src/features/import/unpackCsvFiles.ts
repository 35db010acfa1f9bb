import { unzipSync, type Unzipped } from "fflate";
import { textOf } from "@/src/features/files/fileText";
import { FileRefusal, MAX_FILE_BYTES, tooLarge } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import type { PickedFile } from "@/src/ports/files";

export type CsvFile = { name: string; text: string };

/** Not the hidden `._name.csv` that macOS packs beside each file. */
const CSV_PATH = /(^|\/)[^./][^/]*\.csv$/i;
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

function unzipCsv(zip: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  try {
    return unzipSync(zip, {
      // fflate asks before it unpacks a file, and never unpacks more than the size that it names.
      filter({ name, size, originalSize }) {
        if (!CSV_PATH.test(name)) return false;
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > MAX_FILE_BYTES) throw tooLarge("tooLargeUnpacked");
        return true;
      },
    });
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal(t("import.damagedZip"));
  }
}
