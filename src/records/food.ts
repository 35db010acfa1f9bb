import { z } from "zod";
import {
  amountSchema,
  idSchema,
  instantSchema,
  recordFields,
  textUpTo,
  type Draft,
} from "./fields";
import { maxLength } from "./limits";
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

export const foodSchema = z.object({
  ...recordFields,
  source: z.enum(["database", "custom"]),
  /** The barcode's key. */
  externalCode: z
    .string()
    .regex(/^\d{8,14}$/)
    .optional(),
  ...foodSnapshotSchema.shape,
  /** Set only while a database food is a search hit that nobody has used. */
  cachedAt: instantSchema.optional(),
});
export type Food = z.infer<typeof foodSchema>;
export type FoodDraft = Draft<Food>;
