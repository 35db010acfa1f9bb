import type { SearchResult } from "minisearch";

/** A name as the stems of its words. */
export type Name = string[];

export type Match = {
  position: number;
  /** A word of the query is in one of the food's names, not only in the rest of its text. */
  byName: boolean;
  /** The query holds all of one of the food's names, though perhaps with a typo. */
  named: boolean;
};

/** Compared from the left. Lower is better. */
type Rank = number[];

/** The closest name comes first. Foods found only by the rest of their text follow, by relevance. */
export function rankHits(hits: SearchResult[], names: Name[][], query: Name): Match[] {
  return hits
    .map(({ id, terms, score }) => {
      const position = Number(id);
      const found = names[position]?.filter((name) => countIn(name, terms) > 0) ?? [];
      const [closest] = found.map((name) => distanceOf(name, terms, query)).sort(compareRanks);
      return {
        position,
        byName: found.length > 0,
        named: found.some((name) => isTypedOut(name, terms, query)),
        rank: closest ? [...closest, position] : [query.length, -countIn(query, terms), -score],
      };
    })
    .sort((a, b) => compareRanks(a.rank, b.rank));
}

/** `terms` are the food's words that the query led to, whole, begun or mistyped. */
function distanceOf(name: Name, terms: string[], query: Name): Rank {
  const shared = Math.min(countIn(name, terms), query.length);
  const missing = query.length - shared;
  const inexact = query.length - countIn(query, name);
  const extra = name.length - shared;
  const reordered = name.some((word, at) => !word.startsWith(query[at] ?? ""));
  return [missing, inexact, extra, Number(reordered)];
}

function isTypedOut(name: Name, terms: string[], query: Name): boolean {
  const isOnlyBegun = (word: string): boolean =>
    !query.includes(word) && query.some((typed) => word.startsWith(typed));
  return countIn(name, terms) === name.length && !name.some(isOnlyBegun);
}

function countIn(words: string[], others: string[]): number {
  return words.filter((word) => others.includes(word)).length;
}

function compareRanks(a: Rank, b: Rank): number {
  const at = a.findIndex((value, index) => value !== b[index]);
  return (a[at] ?? 0) - (b[at] ?? 0);
}
