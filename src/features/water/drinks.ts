import { t } from "@/src/i18n";
import type { FoodEntry } from "@/src/records/foodEntry";
import type { WaterEntry } from "@/src/records/waterEntry";

/** Plain water, or a food entry that counts toward water. */
export type Drink = { name: string; time: string; ml: number } & (
  { kind: "waterEntry"; record: WaterEntry } | { kind: "foodEntry"; record: FoodEntry }
);

/** Newest first. */
export function listDrinks(water: WaterEntry[], food: FoodEntry[]): Drink[] {
  const plain = water.map((record): Drink => ({
    kind: "waterEntry",
    record,
    name: t(`water.kinds.${record.kind}`),
    time: record.time,
    ml: record.ml,
  }));
  const others = food.flatMap((record): Drink[] =>
    record.foodSnapshot && record.countsAsWater
      ? [
          {
            kind: "foodEntry",
            record,
            name: record.foodSnapshot.name,
            time: record.createdAt,
            ml: record.grams,
          },
        ]
      : [],
  );
  return [...plain, ...others].sort((a, b) => Date.parse(b.time) - Date.parse(a.time));
}
