import { parseNumber } from "@/src/features/numbers/parseNumber";
import type { Separators } from "@/src/ports/region";

export type TypedAmount = {
  amount?: number;
  /** In place of `amount`, a figure such as `1.500` that the person has to settle. */
  unclearAmount?: string;
};

const numberWords = new Map<string, number>([
  ..."one two three four five six seven eight nine ten eleven twelve"
    .split(" ")
    .map((word, at) => [word, at + 1] as const),
  ["a", 1],
  ["an", 1],
  ["quarter", 0.25],
  ["half", 0.5],
  ["couple", 2],
  ["dozen", 12],
]);

/** `1 1/2`, `1 000`, `1,5` or `.5`. */
export const FIGURE = String.raw`(?:\d+ )?\d+/\d+|\d{1,3}(?: \d{3})+(?= )|\d+(?:[.,]\d+)*|[.,]\d+`;
export const NUMBER_WORD = [...numberWords.keys()].join("|");

const AND_A_HALF = new RegExp(`\\b(\\d+|${NUMBER_WORD}) and a half\\b`, "gi");

/** Writes "1½" and "one and a half" as `1 1/2`. */
export function withPlainFractions(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .replace(/\bhalf a dozen\b/gi, "6")
    .replace(
      AND_A_HALF,
      (_, whole: string) => `${numberWords.get(whole.toLowerCase()) ?? whole} 1/2`,
    );
}

export function hasAmount({ amount, unclearAmount }: TypedAmount): boolean {
  return amount !== undefined || unclearAmount !== undefined;
}

export function readAmount(text = "", separators: Separators): TypedAmount {
  const parsed = parseNumber(text, separators);
  const amount =
    parsed.kind === "number"
      ? parsed.value
      : (numberWords.get(text.toLowerCase()) ?? readFraction(text));
  return Number.isFinite(amount) ? { amount } : { unclearAmount: text };
}

/** `1/2` or `1 1/2`. Anything else is NaN. */
function readFraction(text: string): number {
  const [, whole = 0, above, below] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  return Number(whole) + Number(above) / Number(below);
}
