import { z } from "zod";
import { daySchema, instantSchema, numberIn, recordFields } from "./fields";
import { limits } from "./limits";

export const containerKinds = ["glass", "bottle"] as const;
export type ContainerKind = (typeof containerKinds)[number];

export const waterEntrySchema = z.object({
  ...recordFields,
  date: daySchema,
  time: instantSchema,
  ml: numberIn(limits.drinkMl).int(),
  kind: z.enum([...containerKinds, "custom"]),
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;
