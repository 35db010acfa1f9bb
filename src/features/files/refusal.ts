import { t } from "@/src/i18n";

const MAX_FILE_MB = 64;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** A file that cannot be used. The message names the cause, for the person who chose it. */
export class FileRefusal extends Error {}

export function tooLarge(cause: "tooLarge" | "tooLargeUnpacked"): FileRefusal {
  return new FileRefusal(t(`file.${cause}`, { megabytes: MAX_FILE_MB }));
}
