import { useState } from "react";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { MIN_QUERY_LENGTH } from "@/src/features/foods/foodSearch";
import type { MealSlot } from "@/src/records/foodEntry";
import { usePersonalFoods } from "./useFoods";
import { useOnlineSearch, type OnlineSearch } from "./useOnlineSearch";
import { useTypedMeal, type TypedMeal } from "./useTypedMeal";

export const foodTabs = ["recent", "myFoods", "results"] as const;
export type FoodTab = (typeof foodTabs)[number];

export type FoodFinder = {
  text: string;
  type: (text: string) => void;
  tab: FoodTab;
  showTab: (tab: FoodTab) => void;
  /** What the Results tab is searching for. It is empty on the other tabs, and for too short a text. */
  query: string;
  /** The person's own and recent foods that belong on this tab. */
  offers: FoodOffer[] | undefined;
  typedMeal: TypedMeal | undefined;
  online: OnlineSearch;
};

/** More would bury the everyday and online foods that follow them. */
const PERSONAL_MATCHES = 20;

/** What Add Food shows for the text and the tab that the person has chosen. */
export function useFoodFinder(slot: MealSlot): FoodFinder {
  const [text, setText] = useState("");
  const [tab, showTab] = useState<FoodTab>("recent");
  const query = tab === "results" && isSearchable(text) ? text.trim() : "";

  const foods = usePersonalFoods(slot);
  const typedMeal = useTypedMeal(query, foods?.search);
  const online = useOnlineSearch(typedMeal ? "" : query);
  const results = query ? foods?.search(query).slice(0, PERSONAL_MATCHES) : [];

  function type(next: string): void {
    setText(next);
    showTab(isSearchable(next) ? "results" : "recent");
  }

  const offers = { recent: foods?.recent, myFoods: foods?.own, results }[tab];
  return { text, type, tab, showTab, query, offers, typedMeal, online };
}

function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_QUERY_LENGTH;
}
