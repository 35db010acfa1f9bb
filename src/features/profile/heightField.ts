import { z } from "zod";
import { figureField, optional, refuse, type FormModel } from "@/src/features/forms/fields";
import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped, measures, toShown, toStored } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { limits } from "@/src/records/limits";

const INCHES_PER_FOOT = 12;

/** Metric uses `cm` and imperial the other two. */
export type TypedHeight = { cm: string; feet: string; inches: string };

function feetAndInches(totalInches: number): { feet: number; inches: number } {
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}

export function formatHeight(heightCm: number, formats: Formats): string {
  if (formats.units === "metric") return formats.amount(heightCm, measures.cm);
  return t("profile.feetAndInches", feetAndInches(Math.round(toShown(heightCm, measures.inch))));
}

export function heightField(
  currentCm: number | undefined,
  formats: Formats,
): FormModel<TypedHeight, number | undefined> {
  const shown =
    currentCm === undefined ? undefined : feetAndInches(toShown(currentCm, measures.inch));
  return {
    schema:
      formats.units === "metric"
        ? metricHeight(currentCm, formats)
        : imperialHeight(currentCm, formats),
    initial: {
      cm: formats.figure(currentCm, measures.cm),
      feet: formats.figure(shown?.feet),
      inches: formats.figure(shown?.inches, asTyped("in")),
    },
  };
}

function metricHeight(
  initial: number | undefined,
  formats: Formats,
): z.ZodType<number | undefined, TypedHeight> {
  const cm = optional(
    figureField({ measure: measures.cm, range: limits.heightCm, initial }, formats),
  );
  return z.object({ cm, feet: z.string(), inches: z.string() }).transform((typed) => typed.cm);
}

function imperialHeight(
  initial: number | undefined,
  formats: Formats,
): z.ZodType<number | undefined, TypedHeight> {
  const minInches = Math.ceil(limits.heightCm.min / measures.inch.size);
  const maxInches = Math.floor(limits.heightCm.max / measures.inch.size);
  const part = (unit: string, max: number): z.ZodType<number | undefined, string> =>
    optional(figureField({ measure: asTyped(unit), range: { min: 0, max } }, formats));

  return z
    .object({
      cm: z.string(),
      feet: part("ft", feetAndInches(maxInches).feet),
      inches: part("in", maxInches),
    })
    .transform(({ feet, inches }, context) => {
      if (feet === undefined && inches === undefined) return undefined;
      const total = roundTo((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0), 1);
      if (initial !== undefined && total === toShown(initial, measures.inch)) return initial;
      if (total >= minInches && total <= maxInches) return toStored(total, measures.inch);
      const min = t("profile.feetAndInches", feetAndInches(minInches));
      const max = t("profile.feetAndInches", feetAndInches(maxInches));
      return refuse(context, t("form.between", { min, max }), "feet");
    });
}
