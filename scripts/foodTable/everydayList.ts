import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "papaparse";
import { z } from "zod";
import { baseUnits } from "@/src/records/food";

/** Foods that match a search equally well come in this order, then in their file's. */
const aisles = [
  "dairyAndEggs",
  "meatAndFish",
  "grainsAndCereals",
  "fruit",
  "vegetables",
  "bakery",
  "drinks",
  "pulsesAndNuts",
  "meals",
  "snacksAndSweets",
  "cupboard",
];

const itemsSchema = z.string().transform((text) => (text ? text.split("; ") : []));

/** `medium=118`, in the food's unit. */
const portionSchema = z
  .string()
  .transform((text): unknown => text.split("="))
  .pipe(z.tuple([z.string(), z.coerce.number().positive()]));

const listedFoodSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  otherNames: itemsSchema,
  unit: z.enum(baseUnits),
  portions: itemsSchema.pipe(z.array(portionSchema)),
});
export type ListedFood = z.infer<typeof listedFoodSchema>;

export function readEverydayList(): ListedFood[] {
  return aisles
    .map((aisle) => readFileSync(path.join(__dirname, "aisles", `${aisle}.csv`), "utf8"))
    .flatMap((text) => parse(text, { delimiter: ",", header: true, skipEmptyLines: true }).data)
    .map((row) => listedFoodSchema.parse(row));
}
