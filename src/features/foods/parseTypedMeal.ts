import { isEverydayName } from "@/src/features/everydayFoods/everydaySearch";
import { withPlainFractions } from "./typedAmounts";
import { readPart, type ReadingRules, type TypedPart } from "./typedPart";

/** A comma between two digits belongs to a number. */
const JOINER = /((?<!\d),|,(?!\d)|[;+]|(?<= )(?:and|with|plus|&)(?= |$))/i;

/** As in "Yoghurt, plain, low fat". */
const MAX_JOINERS_IN_A_NAME = 3;

const usualRules: ReadingRules = {
  separators: { decimal: ".", group: "," },
  isFoodName: isEverydayName,
};

/** Takes "2 eggs, 1 slice toast and 200ml milk" apart, and leaves "mac and cheese" whole. */
export function parseTypedMeal(text: string, rules: ReadingRules = usualRules): TypedPart[] {
  const line = withPlainFractions(text).replaceAll("\n", ";").replace(/\s+/g, " ");
  // Texts and the joiners between them alternate.
  const pieces = line.split(JOINER);
  const parts: TypedPart[] = [];
  while (pieces.length > 0) {
    const typed = pieces.splice(0, lengthOfFirstPart(pieces, rules)).join("").trim();
    if (typed !== "") parts.push(readPart(typed, rules));
    pieces.shift();
  }
  return parts;
}

/** A part runs on past joiners only if that makes it the name of a food. */
function lengthOfFirstPart(pieces: string[], rules: ReadingRules): number {
  const longest = Math.min(2 * MAX_JOINERS_IN_A_NAME + 1, pieces.length);
  for (let length = longest; length > 1; length -= 2) {
    const { query } = readPart(pieces.slice(0, length).join("").trim(), rules);
    if (rules.isFoodName(query)) return length;
  }
  return 1;
}
