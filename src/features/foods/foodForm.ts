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
import { asTyped } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { baseUnits, type BaseUnit, type FoodSnapshot, type Portion } from "@/src/records/food";
import { maxLength } from "@/src/records/limits";
import { barcodeField } from "./barcode";
import { labelField, sizeRule, startingLabel, type TypedLabel } from "./labelField";
import type { PartialFood } from "./readProduct";

export type FoodDetails = FoodSnapshot & { externalCode?: string };

type TypedPortionRow = { label: string; amount: string };

export type TypedFood = {
  name: string;
  brand: string;
  externalCode: string;
  baseUnit: BaseUnit;
  label: TypedLabel;
  portions: TypedPortionRow[];
};

export function foodForm(start: PartialFood, formats: Formats): FormModel<TypedFood, FoodDetails> {
  return {
    schema: z
      .object({
        name: nameField(maxLength.name),
        brand: optional(nameField(maxLength.brand)),
        externalCode: optional(barcodeField(start.externalCode)),
        baseUnit: z.enum(baseUnits),
        label: labelField(start, formats),
        portions: portionRows(formats),
      })
      .transform(({ label, ...details }) => ({ ...details, ...label })),
    initial: {
      name: start.name ?? "",
      brand: start.brand ?? "",
      externalCode: start.externalCode ?? "",
      baseUnit: start.baseUnit ?? "g",
      label: startingLabel(start, formats),
      portions: (start.portions ?? []).map(({ label, amount }) => ({
        label,
        amount: formats.figure(amount, asTyped("")),
      })),
    },
  };
}

function portionRows(formats: Formats): z.ZodType<Portion[], TypedPortionRow[]> {
  return z
    .array(
      z.object({
        label: nameField(maxLength.portionLabel),
        amount: figureField(sizeRule(), formats),
      }),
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
