import { useState } from "react";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { FoodSearch } from "@/src/features/foods/foodSearch";
import { reviewPart, type PartChanges, type ReviewedPart } from "@/src/features/foods/mealReview";
import { choicesFor, MAX_MEAL_LENGTH, readTypedMeal } from "@/src/features/foods/typedMeal";
import type { TypedPart } from "@/src/features/foods/typedPart";
import { useFormats } from "./useFormats";

export type TypedMealRow = ReviewedPart & {
  query: string;
  leftOut: boolean;
  choices: () => FoodOffer[];
  change: (changes: PartChanges) => void;
};

export type TypedMeal =
  { kind: "tooLong" } | { kind: "review"; rows: TypedMealRow[]; searchInstead: () => void };

/** Undefined unless the text is a meal rather than the name of one food. */
export function useTypedMeal(
  text: string,
  searchPersonal: FoodSearch | undefined,
): TypedMeal | undefined {
  const formats = useFormats();
  const [plainSearch, setPlainSearch] = useState<string>();
  const [changes, setChanges] = useState<Record<string, PartChanges>>({});
  if (text === "" && Object.keys(changes).length > 0) setChanges({});

  if (text.length > MAX_MEAL_LENGTH) return { kind: "tooLong" };
  if (!searchPersonal || text === plainSearch) return undefined;
  const parts = readTypedMeal(text, searchPersonal, formats.separators);
  if (!parts) return undefined;

  const rows = parts.map((part, at): TypedMealRow => {
    const key = keyOf(part, parts.slice(0, at));
    const changed = changes[key] ?? {};
    return {
      ...reviewPart(part, changed, formats),
      query: part.query,
      leftOut: changed.leftOut ?? false,
      choices: () => choicesFor(part, searchPersonal),
      change: (more) => setChanges((all) => ({ ...all, [key]: { ...all[key], ...more } })),
    };
  });
  return { kind: "review", rows, searchInstead: () => setPlainSearch(text) };
}

/** Goes by what was typed, so that a part keeps its changes while the rest of the line is edited. */
function keyOf({ amount, unit, query }: TypedPart, earlier: TypedPart[]): string {
  const repeats = earlier.filter((part) => part.query === query).length;
  return JSON.stringify([amount, unit, query, repeats]);
}
