import { z } from "zod";
import { numberIn, recordFields, type Draft } from "./fields";
import { limits } from "./limits";

export const containersSchema = z.object({
  ...recordFields,
  id: z.literal("containers"),
  glassMl: numberIn(limits.drinkMl).int(),
  bottleMl: numberIn(limits.drinkMl).int(),
});
export type Containers = z.infer<typeof containersSchema>;

export const defaultContainers: Draft<Containers> = {
  id: "containers",
  glassMl: 250,
  bottleMl: 500,
};
