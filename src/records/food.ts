import { z } from "zod";
import {
  amountSchema,
  idSchema,
  instantSchema,
  numberIn,
  recordFields,
  textUpTo,
  type Draft,
} from "./fields";
import { limits, maxLength } from "./limits";
import { per100Schema } from "./nutrients";

export const baseUnits = ["g", "ml"] as const;
export type BaseUnit = (typeof baseUnits)[number];

/** A way to count a food, and how many g or ml one of it holds. */
const portionSchema = z.object({ label: textUpTo(maxLength.portionLabel), amount: amountSchema });
export type Portion = z.infer<typeof portionSchema>;

/** All that is needed to work out any amount of a food. Entries keep their own copy. */
export const foodSnapshotSchema = z.object({
  name: textUpTo(maxLength.name),
  brand: textUpTo(maxLength.brand).optional(),
  per100: per100Schema,
  baseUnit: z.enum(baseUnits),
  servingSize: amountSchema.optional(),
  portions: z.array(portionSchema).max(maxLength.portions),
  /** A recipe that was not weighed. Its weights only serve the sums, and are never shown. */
  servingsOnly: z.literal(true).optional(),
});
export type FoodSnapshot = z.infer<typeof foodSnapshotSchema>;

/** An amount of a food. */
export const helpingSchema = z.object({
  foodId: idSchema,
  foodSnapshot: foodSnapshotSchema,
  amount: amountSchema,
  unit: textUpTo(maxLength.portionLabel),
  /** The amount in the food's base unit, so millilitres for a drink. */
  grams: amountSchema,
});
export type Helping = z.infer<typeof helpingSchema>;

const recipeSchema = z.object({
  ingredients: z.array(helpingSchema).min(1).max(maxLength.ingredients),
  servings: numberIn(limits.recipeServings).optional(),
  cookedGrams: numberIn(limits.cookedGrams).optional(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const foodSchema = z.object({
  ...recordFields,
  source: z.enum(["database", "custom"]),
  /** The barcode's key. */
  externalCode: z
    .string()
    .regex(/^\d{8,14}$/)
    .optional(),
  ...foodSnapshotSchema.shape,
  /** USDA's own name for an everyday food. */
  description: textUpTo(maxLength.name).optional(),
  /** What an own food is made of. Its nutrients are worked out from this when it is saved. */
  recipe: recipeSchema.optional(),
  /** Set only while a database food is a search hit that nobody has used. */
  cachedAt: instantSchema.optional(),
});
export type Food = z.infer<typeof foodSchema>;
export type FoodDraft = Draft<Food>;
