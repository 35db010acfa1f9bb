import { z } from "zod";
import { builtInUnits } from "@/src/features/diary/quantities";
import {
  figureField,
  nameField,
  optional,
  refuse,
  type FormModel,
} from "@/src/features/forms/fields";
import type { Formats } from "@/src/features/numbers/formats";
import { asTyped, nutrientMeasures } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { baseUnits, type BaseUnit, type FoodSnapshot, type Portion } from "@/src/records/food";
import { limits, maxLength, type Range } from "@/src/records/limits";
import { nutrientKeys, type NutrientKey, type Per100 } from "@/src/records/nutrients";
import { barcodeKey } from "./barcode";

export type FoodDetails = FoodSnapshot & { externalCode?: string };

type TypedPortionRow = { label: string; amount: string };

export type TypedFood = {
  name: string;
  brand: string;
  externalCode: string;
  baseUnit: BaseUnit;
  per100: Record<NutrientKey, string>;
  servingSize: string;
  portions: TypedPortionRow[];
};

const plain = asTyped("");

export function foodForm(
  start: Partial<FoodDetails>,
  formats: Formats,
): FormModel<TypedFood, FoodDetails> {
  const per100Texts = nutrientKeys.map((key) => [key, formats.figure(start.per100?.[key], plain)]);
  return {
    schema: z.object({
      name: nameField(maxLength.name),
      brand: optional(nameField(maxLength.brand)),
      externalCode: optional(
        z
          .string()
          .regex(/^(\d[ -]*){8,14}$/, t("foodEditor.badBarcode"))
          .transform(barcodeKey),
      ),
      baseUnit: z.enum(baseUnits),
      per100: per100Fields(start.per100, formats),
      servingSize: optional(sizeField(start.servingSize, formats)),
      portions: portionRows(formats),
    }),
    initial: {
      name: start.name ?? "",
      brand: start.brand ?? "",
      externalCode: start.externalCode ?? "",
      baseUnit: start.baseUnit ?? "g",
      per100: Object.fromEntries(per100Texts) as TypedFood["per100"],
      servingSize: formats.figure(start.servingSize, plain),
      portions: (start.portions ?? []).map(({ label, amount }) => ({
        label,
        amount: formats.figure(amount, plain),
      })),
    },
  };
}

function sizeField(initial: number | undefined, formats: Formats): z.ZodType<number, string> {
  return figureField(
    { measure: plain, range: limits.portionAmount, aboveZero: true, initial },
    formats,
  );
}

function per100Fields(
  start: Per100 | undefined,
  formats: Formats,
): z.ZodType<Per100, TypedFood["per100"]> {
  const field = (key: NutrientKey, range: Range = limits.gramsPer100): z.ZodType<number, string> =>
    figureField(
      { measure: asTyped(nutrientMeasures[key].unit), range, initial: start?.[key] },
      formats,
    );
  const macro = (key: NutrientKey): z.ZodType<number, string> =>
    optional(field(key)).transform((grams) => grams ?? 0);
  return z.object({
    kcal: field("kcal", limits.kcalPer100),
    proteinG: macro("proteinG"),
    carbG: macro("carbG"),
    fatG: macro("fatG"),
    fibreG: optional(field("fibreG")),
    sugarG: optional(field("sugarG")),
    satFatG: optional(field("satFatG")),
    sodiumMg: optional(field("sodiumMg", limits.sodiumPer100)),
  });
}

function portionRows(formats: Formats): z.ZodType<Portion[], TypedPortionRow[]> {
  return z
    .array(
      z.object({ label: nameField(maxLength.portionLabel), amount: sizeField(undefined, formats) }),
    )
    .superRefine((portions, context) => {
      const taken = new Set(builtInUnits);
      portions.forEach(({ label }, index) => {
        if (taken.has(label.toLowerCase()))
          refuse(context, t("foodEditor.portionTaken"), index, "label");
        taken.add(label.toLowerCase());
      });
    });
}
