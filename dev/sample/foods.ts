import type { FoodDraft } from "@/src/records/food";
import type { Meal } from "@/src/records/foodEntry";

type Figures = [
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
  fibre?: number,
  sugar?: number,
  satFat?: number,
  sodium?: number,
];

function food(
  name: string,
  servingSize: number,
  figures: Figures,
  more: Partial<FoodDraft> = {},
): FoodDraft {
  const [kcal, proteinG, carbG, fatG, fibreG, sugarG, satFatG, sodiumMg] = figures;
  return {
    id: `sample-${name.toLowerCase().replace(/\W+/g, "-")}`,
    source: "custom",
    name,
    baseUnit: "g",
    servingSize,
    portions: [],
    per100: { kcal, proteinG, carbG, fatG, fibreG, sugarG, satFatG, sodiumMg },
    ...more,
  };
}

/** Invented foods, by the meal that they are eaten at. */
export const sampleMenu: Record<Meal, FoodDraft[]> = {
  breakfast: [
    food("Rolled oats", 50, [370, 13, 60, 7, 10, 1, 1.2, 5], { brand: "Millstone" }),
    food("Bircher Müsli", 120, [160, 5, 24, 4.5, 3, 11, 1.1, 30]),
    food("Greek yogurt", 150, [97, 9, 4, 5, 0, 4, 3.2, 36]),
    food("Sourdough toast", 45, [260, 9, 50, 2, 3, 2, 0.4, 520]),
    food("Flat white", 200, [45, 2.6, 3.6, 2.3], { baseUnit: "ml" }),
  ],
  lunch: [
    food("Lentil soup", 300, [70, 4.5, 9.5, 1.5, 3, 1.5, 0.2, 280]),
    food("Chicken and avocado wrap", 180, [205, 12, 20, 8.5, 2.5, 1.5, 2, 390]),
    food("Quinoa salad", 180, [140, 4.5, 18, 5.5, 3, 2, 0.7, 190]),
    food("Rye bread with cheese", 70, [290, 15, 29, 12, 4, 2, 7, 610]),
    food("Orange juice", 200, [45, 0.7, 10, 0.2, 0.2, 8.5, 0, 1], { baseUnit: "ml" }),
  ],
  dinner: [
    food("Baked salmon", 140, [206, 22, 0, 12.5, 0, 0, 2.5, 60]),
    food("Basmati rice", 160, [130, 2.7, 28, 0.3, 0.4, 0, 0.1, 1]),
    food(
      "Roast vegetables with chickpeas, feta and a lemon tahini dressing",
      220,
      [118, 4.5, 11, 6, 3.5, 4, 1.8, 210],
    ),
    food("Spaghetti bolognese", 250, [135, 7.5, 16, 4.5, 1.5, 3, 1.6, 230]),
    food("Green salad", 100, [75, 1.3, 3, 6.5, 1.8, 1.5, 0.9, 120]),
  ],
  snacks: [
    food("Apple", 150, [52, 0.3, 14, 0.2, 2.4, 10, 0, 1]),
    food("Almonds", 25, [579, 21, 22, 50, 12.5, 4.4, 3.8, 1]),
    food("Dark chocolate", 20, [560, 8, 35, 41, 10, 28, 24, 20], {
      portions: [{ label: "square", amount: 10 }],
    }),
    food("Rice cakes", 16, [385, 8, 81, 3]),
  ],
};
