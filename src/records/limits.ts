export type Range = { min: number; max: number };

/** Every numeric limit, in metric units. Records and forms both read them from here. */
export const limits = {
  /** The amount itself must be above `min`, not equal to it. */
  portionAmount: { min: 0, max: 5000 },
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 90, max: 250 },
  age: { min: 13, max: 120 },
  drinkMl: { min: 10, max: 3000 },
  kcalPer100: { min: 0, max: 900 },
  gramsPer100: { min: 0, max: 100 },
  /** Pure salt has about 39,000 mg. */
  sodiumPer100: { min: 0, max: 40_000 },
  /** The entry limits are what the largest amount of the densest food comes to. */
  entryKcal: { min: 0, max: 45_000 },
  entryGrams: { min: 0, max: 5000 },
  entrySodium: { min: 0, max: 2_000_000 },
  recipeServings: { min: 1, max: 200 },
  cookedGrams: { min: 1, max: 50_000 },
  kcalTarget: { min: 1200, max: 4000 },
  macroPercent: { min: 0, max: 100 },
  macroTargetG: { min: 0, max: 1000 },
  autoWaterMl: { min: 1500, max: 4500 },
  manualWaterMl: { min: 500, max: 6000 },
  steps: { min: 0, max: 500_000 },
  reminderIntervalMin: { min: 60, max: 240 },
} as const satisfies Record<string, Range>;

export const maxLength = {
  name: 200,
  brand: 120,
  portionLabel: 80,
  portions: 20,
  ingredients: 40,
} as const;
