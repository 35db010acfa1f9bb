import { findMatches, indexFoods } from "./foodIndex";
import type { FoodOffer } from "./foodOffer";
import { stemsOf } from "./words";

export const MIN_QUERY_LENGTH = 2;

export type FoodSearch = (query: string) => FoodOffer[];

/** Indexes foods by name and brand. Those that match equally well keep their order. */
export function createFoodSearch(offers: FoodOffer[]): FoodSearch {
  const index = indexFoods(offers.map(({ food }) => `${food.name} ${food.brand ?? ""}`));
  const names = offers.map(({ food }) => [stemsOf(food.name)]);
  return (query) =>
    findMatches(index, names, query).flatMap(({ position }) => offers[position] ?? []);
}
