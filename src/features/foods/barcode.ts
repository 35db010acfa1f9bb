import { z } from "zod";
import { refuse, type FormModel } from "@/src/features/forms/fields";
import { sum } from "@/src/features/numbers/arithmetic";
import { toAscii } from "@/src/features/numbers/parseNumber";
import { t } from "@/src/i18n";

/** One spelling for all forms of a code, so that a UPC-A and its EAN-13 are the same food. */
export function barcodeKey(code: string): string {
  const digits = code.replace(/\D/g, "").replace(/^0+/, "");
  return digits.padStart(digits.length <= 8 ? 8 : 13, "0");
}

function checkDigitFits(digits: string): boolean {
  const fromTheRight = [...digits].reverse().map(Number);
  return sum(fromTheRight.map((digit, place) => digit * (place % 2 === 0 ? 1 : 3))) % 10 === 0;
}

/** A UPC-E is a UPC-A with zeros left out. Its seventh digit says where they belong. */
function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const upcA = code
    .replace(/^(\d{3})(\d{3})([0-2])(\d)$/, "$1$3 0000 $2$4")
    .replace(/^(\d{4})(\d{2})3(\d)$/, "$1 00000 $2$3")
    .replace(/^(\d{5})(\d)4(\d)$/, "$1 00000 $2$3")
    .replace(/^(\d{6})([5-9]\d)$/, "$1 0000 $2");
  const key = barcodeKey(upcA);
  return checkDigitFits(key) ? key : undefined;
}

/** The keys that a product may be filed under. Eight digits of unknown format may be a UPC-E. */
export function barcodeKeys(code: string, format?: string): string[] {
  const expanded = format === "ean8" ? undefined : expandUpcE(code);
  return expanded ? [barcodeKey(code), expanded] : [barcodeKey(code)];
}

/** Gives a typed barcode's key. `initial` always passes, as shops' own codes can break the rules. */
export function barcodeField(initial?: string): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const digits = toAscii(text).replace(/[\s-]/g, "");
    if (digits === initial) return initial;
    if (!/^(\d{8}|\d{12,14})$/.test(digits)) return refuse(context, t("barcode.wrongLength"));
    if (!checkDigitFits(digits) && !expandUpcE(digits))
      return refuse(context, t("barcode.wrongCheckDigit"));
    return barcodeKey(digits);
  });
}

export type TypedBarcode = { code: string };

export const barcodeForm: FormModel<TypedBarcode, TypedBarcode> = {
  schema: z.object({ code: barcodeField() }),
  initial: { code: "" },
};
