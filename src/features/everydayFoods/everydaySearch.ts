import { findMatches, loadFoodIndex, type FoodIndex } from "@/src/features/foods/foodIndex";
import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import type { Match, Name } from "@/src/features/foods/rankHits";
import { phraseOf, shortFormsOf, stemsOf, wordsOf } from "@/src/features/foods/words";
import { foodOf, type FoodTable, type PackedFoodTable } from "./foodTable";

const MAX_RESULTS = 40;

/** USDA files some foods under their kind, as in "Fish, swordfish, raw". */
const KIND =
  /^(Beverages|Candies|Cheese|Crustaceans|Fish|Game meat|Melons|Mollusks|Nuts|Seeds|Snacks|Spices), /;

type Catalogue = FoodTable & { index: FoodIndex; stems: Name[][]; phrases: Set<string> };

let unpacked: Catalogue | undefined;

/** Required here, not imported, so that launch never reads it. `npm run postinstall` writes it. */
function catalogue(): Catalogue {
  unpacked ??= unpack(require("./generated/foodTable.json") as PackedFoodTable);
  return unpacked;
}

function unpack(packed: PackedFoodTable): Catalogue {
  const table = JSON.parse(packed.table) as FoodTable;
  return {
    ...table,
    index: loadFoodIndex(packed.index),
    stems: table.names.map((names) => names.map(stemsOf)),
    phrases: new Set(table.names.flat().flatMap(shortFormsOf).map(phraseOf)),
  };
}

/** The listed foods first, then the rest of USDA's table. */
export function searchEverydayFoods(query: string): FoodOffer[] {
  const matches = matchesOf(query);
  return offersOf(matches.length > 0 ? matches : plainerMatchesOf(query));
}

/** The food that goes by this name. One that merely has these words would be a guess. */
export function everydayFoodCalled(query: string): FoodOffer | undefined {
  return offersOf(matchesOf(query).filter(({ named }) => named))[0];
}

/** Whether a listed food has just this name, such as "mac and cheese" or "rice, white". */
export function isEverydayName(text: string): boolean {
  return catalogue().phrases.has(phraseOf(text));
}

function matchesOf(query: string): Match[] {
  const { index, stems, rows } = catalogue();
  const matches = findMatches(index, stems, query).slice(0, MAX_RESULTS);
  const typed = inAnyOrder(query);
  const described = matches
    .filter(({ byName }) => !byName)
    .map((match) => ({
      ...match,
      named: namesIn(rows[match.position]?.[1] ?? "")
        .map(inAnyOrder)
        .includes(typed),
    }))
    .sort((a, b) => Number(b.named) - Number(a.named));
  return [...matches.filter(({ byName }) => byName), ...described];
}

/** "Fish, herring, Atlantic, raw" is called herring, and Atlantic herring. */
function namesIn(description: string): string[] {
  return shortFormsOf(description.replace(KIND, "")).slice(0, 2);
}

function inAnyOrder(text: string): string {
  return stemsOf(text).sort().join(" ");
}

/** A name ends with what the food is, so "organic dijon mustard" is nearest to mustard. */
function plainerMatchesOf(query: string): Match[] {
  for (const length of [2, 1]) {
    const ending = wordsOf(query).slice(-length).join(" ");
    const matches = matchesOf(ending).filter(({ byName, named }) => byName && named);
    if (matches.length > 0) return matches;
  }
  return [];
}

function offersOf(matches: Match[]): FoodOffer[] {
  const { rows, names } = catalogue();
  return matches.flatMap(({ position }) => {
    const row = rows[position];
    return row ? offerOf(foodOf(row, names[position]?.[0])) : [];
  });
}
