import { t } from "@/src/i18n";
import { FileRefusal } from "./refusal";

/** Other encodings are refused, because reading them as UTF-8 would garble names unnoticed. */
export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusal(t("file.notText"));
  }
}
