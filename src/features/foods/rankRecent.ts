import { daysBetween } from "@/src/features/days/calendar";
import type { FoodUse, MealSlot } from "@/src/records/foodEntry";

const HALF_LIFE_DAYS = 7;
const OTHER_MEAL_WEIGHT = 0.05;

/**
 * Orders foods by how often and how lately they were eaten at this meal. Takes uses newest first,
 * and returns one a food: the last at this meal, or else the last of all.
 */
export function rankRecent(uses: FoodUse[], slot: MealSlot): FoodUse[] {
  const foods = new Map<string, { last: FoodUse; score: number }>();
  for (const use of uses) {
    const food = foods.get(use.foodId) ?? { last: use, score: 0 };
    const atThisMeal = use.meal === slot.meal;
    const freshness = 0.5 ** (Math.abs(daysBetween(use.date, slot.date)) / HALF_LIFE_DAYS);
    food.score += freshness * (atThisMeal ? 1 : OTHER_MEAL_WEIGHT);
    if (atThisMeal && food.last.meal !== slot.meal) food.last = use;
    foods.set(use.foodId, food);
  }
  return [...foods.values()].sort((a, b) => b.score - a.score).map(({ last }) => last);
}
