import type { Separators } from "@/src/ports/region";

export type ParsedNumber =
  | { kind: "number"; value: number }
  | { kind: "empty" }
  | { kind: "invalid" }
  /** `1.500` could be either. */
  | { kind: "ambiguous"; asThousands: number; asDecimal: number };

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three with one mark between them, then perhaps decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads a number of zero or more as people type it. A comma and a point both mark decimals. */
export function parseNumber(typed: string, separators: Separators): ParsedNumber {
  const text = toAscii(typed).trim();
  if (text === "") return { kind: "empty" };

  const asDecimal = Number(text.replace(",", "."));
  if (ONE_GROUP.test(text)) {
    const asThousands = Number(digitsOf(text));
    return text.at(-4) === separators.group
      ? { kind: "number", value: asThousands }
      : { kind: "ambiguous", asThousands, asDecimal };
  }
  if (PLAIN.test(text)) return { kind: "number", value: asDecimal };

  const [, whole, , decimals = "0"] = GROUPED.exec(text) ?? [];
  return whole
    ? { kind: "number", value: Number(`${digitsOf(whole)}.${decimals}`) }
    : { kind: "invalid" };
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}

/** Arabic, Persian and full-width keypads type digits and marks of their own. */
export function toAscii(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[٠-٩]/g, (digit) => String("٠١٢٣٤٥٦٧٨٩".indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String("۰۱۲۳۴۵۶۷۸۹".indexOf(digit)))
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'");
}
