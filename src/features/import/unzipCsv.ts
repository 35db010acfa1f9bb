import { unzipSync, ZipPassThrough, type Unzipped } from "fflate";
import { FileRefusal, MAX_FILE_BYTES, tooLarge } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";

/** Not the hidden `._name.csv` that macOS packs beside each file. */
const CSV_PATH = /(^|\/)[^./][^/]*\.csv$/i;
/** How each file's entry in a ZIP's directory starts, and where in it the CRC-32 lies. */
const ENTRY = { signature: 0x02014b50, checksumAt: 16 };

/** The CSV files in a ZIP, by path. */
export function unzipCsv(zip: Uint8Array): Unzipped {
  const files = unzipWithinLimit(zip);
  // fflate compares no checksums, and a damaged ZIP often unpacks to rows that look right.
  const listed = listedChecksums(zip);
  if (Object.values(files).every((content) => listed.has(checksumOf(content)))) return files;
  throw new FileRefusal(t("import.damagedZip"));
}

function unzipWithinLimit(zip: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  try {
    return unzipSync(zip, {
      // fflate asks before it unpacks a file, and never keeps more than the size that it names.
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

function listedChecksums(zip: Uint8Array): Set<number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const checksums = new Set<number>();
  for (let at = 0; at + ENTRY.checksumAt + 4 <= zip.length; at++) {
    if (view.getUint32(at, true) !== ENTRY.signature) continue;
    checksums.add(view.getUint32(at + ENTRY.checksumAt, true));
  }
  return checksums;
}

/** fflate offers its CRC-32 only as part of packing a file. */
function checksumOf(content: Uint8Array): number {
  const file = new ZipPassThrough("");
  file.ondata = () => undefined;
  file.push(content, true);
  return file.crc >>> 0;
}
