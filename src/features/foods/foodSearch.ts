import { findMatches, indexFoods } from "./foodIndex";
import type { FoodOffer } from "./foodOffer";
import { stemsOf } from "./words";

export const MIN_QUERY_LENGTH = 2;

export type FoodSearch = (query: string) => FoodOffer[];

/** Searches foods by name and brand. Those that match equally well keep their order. */
export function createFoodSearch(offers: FoodOffer[]): FoodSearch {
  // Most visits to Add Food make no search, and so need no index.
  let search: FoodSearch | undefined;
  // A typed meal asks for its earlier parts again with every letter.
  const answers = new Map<string, FoodOffer[]>();
  return (query) => {
    search ??= indexedSearch(offers);
    const found = answers.get(query) ?? search(query);
    answers.set(query, found);
    return found;
  };
}

function indexedSearch(offers: FoodOffer[]): FoodSearch {
  const index = indexFoods(offers.map(({ food }) => `${food.name} ${food.brand ?? ""}`));
  const names = offers.map(({ food }) => [stemsOf(food.name)]);
  return (query) =>
    findMatches(index, names, query).flatMap(({ position }) => offers[position] ?? []);
}
