import { z } from "zod";
import { daySchema, instantSchema, recordFields, textUpTo, type Day } from "./fields";
import { helpingSchema } from "./food";
import { maxLength } from "./limits";
import { nutrientsSchema } from "./nutrients";

export const meals = ["breakfast", "lunch", "dinner", "snacks"] as const;
export type Meal = (typeof meals)[number];

/** A place in the diary. */
export type MealSlot = { date: Day; meal: Meal };

const entryFields = {
  ...recordFields,
  date: daySchema,
  meal: z.enum(meals),
  createdAt: instantSchema,
  ...nutrientsSchema.shape,
};

const portionEntrySchema = z.object({
  ...entryFields,
  ...helpingSchema.shape,
  /** A drink whose millilitres are part of the day's water. */
  countsAsWater: z.literal(true).optional(),
});
export type PortionEntry = z.infer<typeof portionEntrySchema>;

/** Nutrients with no food or weight behind them: a quick add or an imported row. */
const totalsEntrySchema = z.object({
  ...entryFields,
  name: textUpTo(maxLength.name).optional(),
  foodId: z.never().optional(),
  foodSnapshot: z.never().optional(),
});
export type TotalsEntry = z.infer<typeof totalsEntrySchema>;

export const foodEntrySchema = z.union([portionEntrySchema, totalsEntrySchema]);
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** When a food was eaten, without the rest of its entry. */
export type FoodUse = Pick<PortionEntry, "id" | "foodId" | "date" | "meal">;
