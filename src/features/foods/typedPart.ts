import type { Separators } from "@/src/ports/region";
import { FIGURE, NUMBER_WORD, readAmount, type TypedAmount } from "./typedAmounts";
import { sizeWords, UNIT_PATTERN, unitWritten } from "./typedUnits";

/** One food of a typed meal. */
export type TypedPart = TypedAmount & { unit?: string; query: string };

export type ReadingRules = {
  separators: Separators;
  /** A name is never taken apart, so "7 up" is not seven of anything. */
  isFoodName: (text: string) => boolean;
};

/** "2 eggs", "2x eggs", "200ml milk" or "half a banana". Not "2% milk" or "7up". */
const LEADING_AMOUNT = new RegExp(
  `^(?:(${FIGURE})(?: ?[x×] | |(?=(?:${UNIT_PATTERN})\\.? ))|(?:an? )?(${NUMBER_WORD}) )(?:of )?(?:an? )?(.+)$`,
  "i",
);
/** "slices of toast" or "large glass wine". */
const LEADING_UNIT = new RegExp(
  `^(?:(${sizeWords.join("|")}) )?(${UNIT_PATTERN})\\.? (?:of )?(.+)$`,
  "i",
);
/** "glass of milk" or "large egg", which are one each. Not "pot noodle". */
const UNCOUNTED_UNIT = new RegExp(`^(?:${sizeWords.join("|")}|(?:${UNIT_PATTERN}) of) `, "i");
/** "rice 150g", "toast (2 slices)" or "eggs x2". Not "omega 3". */
const TRAILING_AMOUNT = new RegExp(
  `^(.+?)[ ,:(-]+(?:(${FIGURE}) ?(${UNIT_PATTERN})|[x×] ?(${FIGURE}))\\)?$`,
  "i",
);
/** The "slices" of "2 pizza slices". */
const TRAILING_UNIT = /^(.+) ((?:slice|rasher|piece|fillet|clove)s?)$/i;

export function readPart(text: string, rules: ReadingRules): TypedPart {
  if (rules.isFoodName(text)) return { query: text };

  const [, figure, word, rest] = LEADING_AMOUNT.exec(text) ?? [];
  if (rest) return { ...readAmount(figure ?? word, rules.separators), ...readUnit(rest, rules) };

  const [, query, measured, unit, counted] = TRAILING_AMOUNT.exec(text) ?? [];
  if (query) {
    return {
      ...readAmount(measured ?? counted, rules.separators),
      ...(unit && { unit: unitWritten(unit) }),
      query,
    };
  }

  return UNCOUNTED_UNIT.test(text) ? { amount: 1, ...readUnit(text, rules) } : { query: text };
}

function readUnit(text: string, { isFoodName }: ReadingRules): TypedPart {
  const [, size, unit, query] = LEADING_UNIT.exec(text) ?? [];
  if (unit && query && !isFoodName(text)) {
    return { unit: size ? `${unitWritten(size)} ${unitWritten(unit)}` : unitWritten(unit), query };
  }
  const [, food, piece] = TRAILING_UNIT.exec(text) ?? [];
  return food && piece ? { unit: unitWritten(piece), query: food } : { query: text };
}
