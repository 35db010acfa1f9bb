import { z } from "zod";
import { refuse } from "@/src/features/forms/fields";
import { figureOr, readFigure, type FigureRule } from "@/src/features/forms/readFigure";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped, nutrientMeasures, type Measure } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import type { FoodSnapshot } from "@/src/records/food";
import { limits, type Range } from "@/src/records/limits";
import { nutrientKeys, type MacroKey, type NutrientKey } from "@/src/records/nutrients";
import { KJ_PER_KCAL, SODIUM_MG_PER_SALT_G } from "./labelUnits";
import type { PartialFood } from "./readProduct";

/** The ways in which labels differ. */
export const labelStyles = {
  basis: ["per100", "perServing"],
  energy: ["kcal", "kJ"],
  mineral: ["sodium", "salt"],
} as const;

const typedLabelSchema = z.object({
  basis: z.enum(labelStyles.basis),
  energy: z.enum(labelStyles.energy),
  mineral: z.enum(labelStyles.mineral),
  servingSize: z.string(),
  figures: z.record(z.enum(nutrientKeys), z.string()),
});

/** A nutrition label as it is printed. */
export type TypedLabel = z.infer<typeof typedLabelSchema>;
export type LabelStyle = Pick<TypedLabel, keyof typeof labelStyles>;
type LabelHeading = Omit<TypedLabel, "figures">;
type Figures = TypedLabel["figures"];

export function sizeRule(initial?: number): FigureRule {
  return { measure: asTyped(""), range: limits.portionAmount, aboveZero: true, initial };
}

/** Someone's own food may leave a macro blank for 0. A product's gap has to be filled. */
export function blankMacroIsZero(start: PartialFood): boolean {
  return start.source !== "database";
}

/** Turns a printed figure into the stored one. `amount` is the g or ml that it is printed for. */
export function printedMeasure(key: NutrientKey, style: LabelStyle, amount = 100): Measure {
  const scale = 100 / amount;
  if (key === "kcal" && style.energy === "kJ")
    return { ...asTyped("kJ"), size: scale / KJ_PER_KCAL };
  if (key === "sodiumMg" && style.mineral === "salt")
    return { ...asTyped("g"), size: scale * SODIUM_MG_PER_SALT_G };
  return { ...asTyped(nutrientMeasures[key].unit), size: scale };
}

function perNutrient(textOf: (key: NutrientKey) => string): Figures {
  return Object.fromEntries(nutrientKeys.map((key) => [key, textOf(key)])) as Figures;
}

/** The g or ml that the figures are for. Undefined for a serving whose size is not yet given. */
export function printedAmount(
  food: PartialFood,
  label: LabelHeading,
  formats: Formats,
): number | undefined {
  return label.basis === "per100"
    ? 100
    : figureOr(undefined, label.servingSize, sizeRule(food.servingSize), formats);
}

/** A food's figures as such a label would print them. */
function printFigures(food: PartialFood, label: LabelHeading, formats: Formats): Figures {
  const amount = printedAmount(food, label, formats);
  return perNutrient((key) =>
    amount ? formats.figure(food.per100?.[key], printedMeasure(key, label, amount)) : "",
  );
}

export function startingLabel(start: PartialFood, formats: Formats): TypedLabel {
  const servingSize = formats.figure(start.servingSize, asTyped(""));
  const label = { basis: "per100", energy: "kcal", mineral: "sodium", servingSize } as const;
  return { ...label, figures: printFigures(start, label, formats) };
}

/**
 * Figures that the food came with are converted, so that 40 mg of sodium does not turn into 40 g of
 * salt. Those that the person typed were copied from the pack, and stay.
 */
export function restyleLabel(
  label: TypedLabel,
  change: Partial<LabelStyle>,
  start: PartialFood,
  formats: Formats,
): TypedLabel {
  const restyled = { ...label, ...change };
  const before = printFigures(start, label, formats);
  const after = printFigures(start, restyled, formats);
  const typed = label.figures;
  return {
    ...restyled,
    figures: perNutrient((key) => (typed[key] === before[key] ? after[key] : typed[key])),
  };
}

export function labelField(
  start: PartialFood,
  formats: Formats,
): z.ZodType<Pick<FoodSnapshot, "per100" | "servingSize">, TypedLabel> {
  return typedLabelSchema.transform((label, context) => {
    function read(text: string, rule: FigureRule, ...path: string[]): number {
      const reading = readFigure(text, rule, formats);
      return "value" in reading ? reading.value : refuse(context, reading.problem, ...path);
    }

    const servingSize = label.servingSize.trim()
      ? read(label.servingSize, sizeRule(start.servingSize), "servingSize")
      : undefined;
    const amount = printedAmount(start, label, formats);
    if (!amount) return refuse(context, t("foodEditor.needsServing"), "servingSize");

    function figure(key: NutrientKey, range: Range = limits.gramsPer100): number {
      const measure = printedMeasure(key, label, amount);
      const rule = { measure, range, initial: start.per100?.[key] };
      return read(label.figures[key], rule, "figures", key);
    }
    const isBlank = (key: NutrientKey): boolean => label.figures[key].trim() === "";
    const macro = (key: MacroKey): number =>
      isBlank(key) && blankMacroIsZero(start) ? 0 : figure(key);
    const detail = (key: NutrientKey, range?: Range): number | undefined =>
      isBlank(key) ? undefined : figure(key, range);

    return {
      servingSize,
      per100: {
        kcal: figure("kcal", limits.kcalPer100),
        proteinG: macro("proteinG"),
        carbG: macro("carbG"),
        fatG: macro("fatG"),
        fibreG: detail("fibreG"),
        sugarG: detail("sugarG"),
        satFatG: detail("satFatG"),
        sodiumMg: detail("sodiumMg", limits.sodiumPer100),
      },
    };
  });
}
