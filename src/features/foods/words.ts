/** They join the words of a name, and tell no two foods apart. */
const JOINERS = new Set(["a", "and", "in", "n", "of", "the", "with"]);

/** Lower case and without accents or apostrophes, so that `musli` finds Müsli. */
function simplify(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\p{M}'’]/gu, "")
    .toLowerCase();
}

/** The words that a search goes by. `%` is a letter like any other. */
export function wordsOf(text: string): string[] {
  const words = simplify(text).match(/[\p{L}\p{N}%]+/gu) ?? [];
  const telling = words.filter((word) => !JOINERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** What a word has in common with its plural. It need not be English: cookies give `cooky`. */
export function stemOf(word: string): string {
  if (!word.endsWith("s") && !word.endsWith("e")) return word;
  return word
    .replace(/(..)ies?$/, "$1y")
    .replace(/(ch|sh|ss|x|o)es?$/, "$1")
    .replace(/(.[^s])s$/, "$1");
}

export function stemsOf(text: string): string[] {
  return wordsOf(text).map(stemOf);
}

export function isWithin(stems: string[], others: string[]): boolean {
  return stems.every((stem) => others.includes(stem));
}

/** Keeps the order, joiners and commas, which tell "banana, bread" from "banana bread". */
export function phraseOf(text: string): string {
  const tokens = simplify(text).match(/[\p{L}\p{N}%]+|[,&+]/gu) ?? [];
  return tokens.map((token) => (/^[&+n]$/.test(token) ? "and" : stemOf(token))).join(" ");
}

/** A name as far as each of its commas: "Rice", "Rice, white" and "Rice, white, cooked". */
export function shortFormsOf(name: string): string[] {
  const clauses = name.split(",");
  return clauses.map((_, last) => clauses.slice(0, last + 1).join(","));
}
