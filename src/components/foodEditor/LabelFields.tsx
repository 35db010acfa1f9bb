import type { ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import ChoiceField from "@/src/components/form/ChoiceField";
import FigureField from "@/src/components/form/FigureField";
import Columns from "@/src/components/layout/Columns";
import type { FoodDetails, TypedFood } from "@/src/features/foods/foodForm";
import {
  blankMacroIsZero,
  printedAmount,
  printedMeasure,
  restyleLabel,
  type LabelStyle,
} from "@/src/features/foods/labelField";
import type { PartialFood } from "@/src/features/foods/readProduct";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { baseUnits, type BaseUnit } from "@/src/records/food";
import { detailKeys, macroKeys, type NutrientKey } from "@/src/records/nutrients";
import LabelStyleSwitches from "./LabelStyleSwitches";

type Props = {
  form: UseFormReturn<TypedFood, unknown, FoodDetails>;
  start: PartialFood;
  unit: BaseUnit;
};

function printedName(key: NutrientKey, style: LabelStyle): string {
  if (key === "kcal" && style.energy === "kJ") return t("foodEditor.energy");
  return key === "sodiumMg" ? t(`foodEditor.minerals.${style.mineral}`) : t(`nutrients.${key}`);
}

export default function LabelFields({ form, start, unit }: Props): ReactNode {
  const { control } = form;
  const formats = useFormats();
  const label = useWatch({ control, name: "label" });
  const { isSubmitted } = useFormState({ control });
  const optional = t("form.optional");

  function restyle(change: Partial<LabelStyle>): void {
    const restyled = restyleLabel(label, change, start, formats);
    // The figures that the food came with cannot be converted to a serving of unknown size.
    if (start.per100 && !printedAmount(start, restyled, formats)) {
      const message = t("foodEditor.needsServing");
      return form.setError("label.servingSize", { message }, { shouldFocus: true });
    }
    form.clearErrors("label.servingSize");
    form.setValue("label", restyled, { shouldValidate: isSubmitted });
  }

  const field = (key: NutrientKey, placeholder?: string): ReactNode => (
    <FigureField
      key={key}
      control={control}
      name={`label.figures.${key}`}
      label={printedName(key, label)}
      unit={printedMeasure(key, label).unit}
      placeholder={placeholder}
    />
  );

  return (
    <>
      <Columns minWidth={165}>
        <ChoiceField
          control={control}
          name="baseUnit"
          label={t("foodEditor.measuredIn")}
          options={baseUnits}
          nameOf={(option) => t(`foodEditor.baseUnits.${option}`)}
        />
        <FigureField
          control={control}
          name="label.servingSize"
          label={t("foodEditor.servingSize")}
          unit={unit}
          placeholder={label.basis === "per100" ? optional : undefined}
        />
      </Columns>
      <LabelStyleSwitches value={label} unit={unit} onChange={restyle} />
      <Columns minWidth={132}>
        {field("kcal")}
        {macroKeys.map((key) => field(key, blankMacroIsZero(start) ? "0" : undefined))}
        {detailKeys.map((key) => field(key, optional))}
      </Columns>
    </>
  );
}
