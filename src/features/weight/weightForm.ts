import { z } from "zod";
import { figureField, type FormModel } from "@/src/features/forms/fields";
import type { Formats } from "@/src/features/numbers/formats";
import { daySchema, type Day } from "@/src/records/fields";
import { limits } from "@/src/records/limits";

export type WeighIn = { date: Day; kg: number };
export type TypedWeighIn = { date: Day; kg: string };

export function weightField(
  initial: number | undefined,
  formats: Formats,
): z.ZodType<number, string> {
  return figureField({ measure: formats.weight, range: limits.weightKg, initial }, formats);
}

export function weightForm(
  date: Day,
  kg: number | undefined,
  formats: Formats,
): FormModel<TypedWeighIn, WeighIn> {
  return {
    schema: z.object({ date: daySchema, kg: weightField(kg, formats) }),
    initial: { date, kg: formats.figure(kg, formats.weight) },
  };
}
