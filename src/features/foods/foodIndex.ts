import MiniSearch, { type Options, type Query, type SearchResult } from "minisearch";
import { rankHits, type Match, type Name } from "./rankHits";
import { stemOf, wordsOf } from "./words";

/** A food is known by its position in the list that was indexed. */
type IndexedFood = { id: number; text: string };
export type FoodIndex = MiniSearch<IndexedFood>;

/** No name is this long, and pasted text would take long to search for. */
const MAX_WORDS = 40;
/** Shorter words are one letter away from each other: beer, beef and beet. */
const MIN_LETTERS_FOR_A_TYPO = 5;
const MIN_LETTERS_FOR_TWO_TYPOS = 8;

const options: Options<IndexedFood> = {
  fields: ["text"],
  tokenize: (text) => [...new Set(wordsOf(text).flatMap((word) => [word, stemOf(word)]))],
  searchOptions: { tokenize: (word) => [word] },
};

export function indexFoods(texts: string[]): FoodIndex {
  const index = new MiniSearch(options);
  index.addAll(texts.map((text, id) => ({ id, text })));
  return index;
}

export function loadFoodIndex(json: string): FoodIndex {
  return MiniSearch.loadJSON(json, options);
}

/** The foods that have every word of the query, best first. `names` is by position. */
export function findMatches(index: FoodIndex, names: Name[][], query: string): Match[] {
  const words = wordsOf(query);
  if (words.length > MAX_WORDS) return [];
  return rankHits(findHits(index, words), names, words.map(stemOf));
}

/** Only a word that no food has is taken for a typo, so "oat milk" never finds goat milk. */
function findHits(index: FoodIndex, words: string[]): SearchResult[] {
  const hits = index.search({ combineWith: "AND", queries: words.map(asSpelt) });
  if (hits.length > 0) return hits;
  const typos = words.filter((word) => index.search(asSpelt(word)).length === 0);
  if (typos.length === 0) return [];
  const queries = words.map((word) => (typos.includes(word) ? asMistyped(word) : asSpelt(word)));
  return index.search({ combineWith: "AND", queries });
}

function asSpelt(word: string): Query {
  return { combineWith: "OR", queries: [stemOf(word), { queries: [word], prefix: true }] };
}

function asMistyped(word: string): Query {
  const lettersSwapped = Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word.charAt(at) + word.slice(at + 2),
  );
  const lettersWrong: Query = {
    queries: [word, stemOf(word)],
    fuzzy: word.length >= MIN_LETTERS_FOR_TWO_TYPOS ? 2 : 1,
    // A boost of zero leaves the term out.
    boostDocument: (_, term) =>
      term.length >= MIN_LETTERS_FOR_A_TYPO && term[0] === word[0] ? 1 : 0,
  };
  return { combineWith: "OR", queries: [...lettersSwapped.map(stemOf), lettersWrong] };
}
