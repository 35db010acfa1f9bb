import { findMatches, loadFoodIndex, type FoodIndex } from "@/src/features/foods/foodIndex";
import { offerOf, type FoodOffer } from "@/src/features/foods/foodOffer";
import type { Match, Name } from "@/src/features/foods/rankHits";
import { isWithin, phraseOf, shortFormsOf, stemsOf } from "@/src/features/foods/words";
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
  if (matches.length === 0) return offersAt(listedWithin(query));
  const ranked = [
    ...matches.filter(({ byName }) => byName),
    ...describedAs(query, matches),
    ...matches,
  ];
  return offersAt(ranked.map(({ position }) => position));
}

/** The food that goes by this name. One that merely has these words would be a guess. */
export function everydayFoodCalled(query: string): FoodOffer | undefined {
  const matches = matchesOf(query);
  const match = matches.find(({ named }) => named) ?? describedAs(query, matches)[0];
  return match && offersAt([match.position])[0];
}

/** Whether a listed food has just this name, such as "mac and cheese" or "rice, white". */
export function isEverydayName(text: string): boolean {
  return catalogue().phrases.has(phraseOf(text));
}

function matchesOf(query: string): Match[] {
  const { index, stems } = catalogue();
  return findMatches(index, stems, query).slice(0, MAX_RESULTS);
}

/** "Fish, pike, northern, raw" is described as pike, and as northern pike. */
function describedAs(query: string, matches: Match[]): Match[] {
  const typed = inAnyOrder(query);
  return matches.filter(({ position }) => {
    const [, description = ""] = catalogue().rows[position] ?? [];
    const [food = "", variety = ""] = description.replace(KIND, "").split(",");
    return inAnyOrder(food) === typed || inAnyOrder(food + variety) === typed;
  });
}

function inAnyOrder(text: string): string {
  return stemsOf(text).sort().join(" ");
}

/** The listed foods whose name is part of the query, the longest name first. */
function listedWithin(query: string): number[] {
  const typed = stemsOf(query);
  // A name ends with what the food is: "honey mustard" is nearer to mustard than to honey.
  const lateness = (name: Name): number => Math.max(...name.map((stem) => typed.indexOf(stem)));
  return catalogue()
    .stems.flatMap((names, position) => names.map((name) => ({ name, position })))
    .filter(({ name }) => isWithin(name, typed))
    .sort((a, b) => b.name.length - a.name.length || lateness(b.name) - lateness(a.name))
    .map(({ position }) => position);
}

/** A position that comes twice keeps its first place. */
function offersAt(positions: number[]): FoodOffer[] {
  const { rows, names } = catalogue();
  return [...new Set(positions)].flatMap((position) => {
    const row = rows[position];
    return row ? offerOf(foodOf(row, names[position]?.[0])) : [];
  });
}
