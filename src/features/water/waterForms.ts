import { z } from "zod";
import { figureField, type FormModel } from "@/src/features/forms/fields";
import type { Formats } from "@/src/features/numbers/formats";
import type { Containers } from "@/src/records/containers";
import { limits } from "@/src/records/limits";

export type ContainerSizes = Pick<Containers, "glassMl" | "bottleMl">;

function drinkField(initial: number | undefined, formats: Formats): z.ZodType<number, string> {
  return figureField({ measure: formats.volume, range: limits.drinkMl, initial }, formats);
}

export function drinkForm(
  ml: number | undefined,
  formats: Formats,
): FormModel<{ ml: string }, { ml: number }> {
  return {
    schema: z.object({ ml: drinkField(ml, formats) }),
    initial: { ml: formats.figure(ml, formats.volume) },
  };
}

export function containersForm(
  { glassMl, bottleMl }: ContainerSizes,
  formats: Formats,
): FormModel<Record<keyof ContainerSizes, string>, ContainerSizes> {
  return {
    schema: z.object({
      glassMl: drinkField(glassMl, formats),
      bottleMl: drinkField(bottleMl, formats),
    }),
    initial: {
      glassMl: formats.figure(glassMl, formats.volume),
      bottleMl: formats.figure(bottleMl, formats.volume),
    },
  };
}
