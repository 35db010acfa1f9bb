import MiniSearch from "minisearch";
import type { FoodOffer } from "./foodOffer";

export const MIN_QUERY_LENGTH = 2;

export type FoodSearch = (query: string) => FoodOffer[];

/** Lower case and without accents, so that `musli` finds Müsli. `%` is a letter like any other. */
function wordsOf(text: string): string[] {
  const plain = text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  return plain.match(/[\p{L}\p{N}%]+/gu) ?? [];
}

/** Indexes foods by name and brand. Every word of a query must begin one of theirs. */
export function createFoodSearch(offers: FoodOffer[]): FoodSearch {
  const index = new MiniSearch({
    fields: ["name", "brand"],
    tokenize: wordsOf,
    searchOptions: { prefix: true, combineWith: "AND", boost: { name: 2 } },
  });
  index.addAll(offers.map(({ food }, id) => ({ id, name: food.name, brand: food.brand })));
  return (query) => index.search(query).flatMap((hit) => offers[Number(hit.id)] ?? []);
}
