import type { Meal } from "@/src/records/foodEntry";

/** The meal that someone most likely means at this time of day. */
export function mealAt(moment: Date): Meal {
  const hour = moment.getHours();
  if (hour >= 4 && hour < 11) return "breakfast";
  if (hour >= 11 && hour < 15) return "lunch";
  if (hour >= 17 && hour < 22) return "dinner";
  return "snacks";
}
