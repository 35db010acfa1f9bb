import { entryName } from "@/src/features/diary/entries";
import type { FoodEntry } from "@/src/records/foodEntry";
import type { NutrientKey } from "@/src/records/nutrients";

const SOURCES_NAMED = 3;

export type Source = { id: string; name: string; amount: number };

/** The foods that gave most of a nutrient, largest first. Helpings of one food are added up. */
export function topSources(entries: FoodEntry[], nutrient: NutrientKey): Source[] {
  const sources = new Map<string, Source>();
  for (const entry of entries) {
    const name = entryName(entry);
    const id = entry.foodId ?? name;
    const amount = entry[nutrient];
    if (amount) sources.set(id, { id, name, amount: amount + (sources.get(id)?.amount ?? 0) });
  }
  return [...sources.values()].sort((a, b) => b.amount - a.amount).slice(0, SOURCES_NAMED);
}
