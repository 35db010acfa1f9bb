import type { FoodDetails } from "@/src/features/foods/foodForm";
import type { FoodDraft } from "@/src/records/food";
import { saveOwnFood } from "@/src/services/packagedFoods";
import { useRuntime } from "./useRuntime";

/** Without an `id`, saving creates a food. */
export function useSaveOwnFood(): (details: FoodDetails, id?: string) => Promise<FoodDraft> {
  const { database, device } = useRuntime();
  return async (details, id) => {
    const food: FoodDraft = { id: id ?? device.ids.next(), source: "custom", ...details };
    await database.write((tx) => saveOwnFood(tx, food));
    return food;
  };
}
