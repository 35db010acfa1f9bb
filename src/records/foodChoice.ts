import { z } from "zod";
import { recordFields } from "./fields";

/** What a person chose about a food. It has that food's id. */
export const foodChoiceSchema = z.object({
  ...recordFields,
  starred: z.boolean(),
  countsAsWater: z.boolean(),
});
export type FoodChoice = z.infer<typeof foodChoiceSchema>;

export type ChoiceName = keyof Pick<FoodChoice, "starred" | "countsAsWater">;
