import {
  everydayFoodCalled,
  isEverydayName,
  searchEverydayFoods,
} from "@/src/features/everydayFoods/everydaySearch";
import type { Separators } from "@/src/ports/region";
import type { FoodDraft } from "@/src/records/food";
import type { FoodOffer } from "./foodOffer";
import { MIN_QUERY_LENGTH, type FoodSearch } from "./foodSearch";
import { parseTypedMeal } from "./parseTypedMeal";
import { hasAmount } from "./typedAmounts";
import type { TypedPart } from "./typedPart";
import { isWithin, phraseOf, stemsOf } from "./words";

export const MAX_MEAL_LENGTH = 400;

export type MealPart = TypedPart & {
  /** Undefined unless a food goes by the name that was typed. */
  match: FoodOffer | undefined;
  /** Such as the milk of "tea with milk". */
  isAddition: boolean;
};

/**
 * The parts of a meal, or undefined if the text reads as a search for one food. It takes two signs
 * of a meal, each an amount or a known food: "2 eggs" has two, "salt and vinegar crisps" only one.
 */
export function readTypedMeal(
  text: string,
  searchPersonal: FoodSearch,
  separators: Separators,
): MealPart[] | undefined {
  if (text.trim().length < MIN_QUERY_LENGTH) return undefined;
  const isFoodName = (name: string): boolean =>
    isEverydayName(name) || isPersonalName(name, searchPersonal);
  const parts = parseTypedMeal(text, { separators, isFoodName }).map((part) => ({
    ...part,
    match: foodCalled(part.query, searchPersonal),
    isAddition: phraseOf(text).includes(phraseOf(`with ${part.query}`)),
  }));
  const signs = parts.filter(hasAmount).length + parts.filter(({ match }) => match).length;
  return signs >= 2 ? parts : undefined;
}

/** What a part could mean: its match, the person's own foods, then everyday foods. */
export function choicesFor({ query, match }: MealPart, searchPersonal: FoodSearch): FoodOffer[] {
  const offers = [
    ...(match ? [match] : []),
    ...closest(searchPersonal(query)),
    ...searchEverydayFoods(query),
  ];
  return offers.filter(
    ({ food }, at) => offers.findIndex((each) => each.food.id === food.id) === at,
  );
}

/** An own "Granola" beats the everyday one, but an own "Egg fried rice" is not what "eggs" means. */
function foodCalled(query: string, searchPersonal: FoodSearch): FoodOffer | undefined {
  const typed = stemsOf(query);
  const personal = closest(searchPersonal(query));
  const everyday = everydayFoodCalled(query);
  return (
    personal.find(({ food }) => isWithin(stemsOf(food.name.replace(/,.*/, "")), typed)) ??
    personal.find(({ food }) => food.id === everyday?.food.id) ??
    everyday ??
    personal.find(({ food }) => isWithin(typed, stemsOf(brandedName(food))))
  );
}

/** The added commas let a name match whole, or as far as one of its own commas. */
function isPersonalName(text: string, searchPersonal: FoodSearch): boolean {
  const typed = phraseOf(`${text},`);
  return closest(searchPersonal(text))
    .flatMap(({ food }) => (food.brand ? [food.name, food.brand, brandedName(food)] : food.name))
    .some((name) => phraseOf(`${name},`).startsWith(typed));
}

/** A common word finds hundreds of own foods, and any that it names are among the first. */
function closest(offers: FoodOffer[]): FoodOffer[] {
  return offers.slice(0, 10);
}

function brandedName({ brand = "", name }: FoodDraft): string {
  return `${brand} ${name}`;
}
