import type { FoodDraft } from "@/src/records/food";
import type { ChoiceName } from "@/src/records/foodChoice";
import { chooseForFood } from "@/src/services/foodChoices";
import { readChosenIds } from "@/src/storage/foodChoices";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

/** All foods share one read, so a list of them asks the database once. */
export function useFoodChoice(foodId: string, name: ChoiceName): boolean | undefined {
  return useStored(["chosenFoods", name], ["foodChoice"], (sql) =>
    readChosenIds(sql, name),
  )?.includes(foodId);
}

export function useSetStar(): (food: FoodDraft, starred: boolean) => Promise<void> {
  const { database } = useRuntime();
  return (food, starred) => database.write((tx) => chooseForFood(tx, food, "starred", starred));
}
