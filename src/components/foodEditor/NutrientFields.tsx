import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import FigureField from "@/src/components/form/FigureField";
import Columns from "@/src/components/layout/Columns";
import type { FoodDetails, TypedFood } from "@/src/features/foods/foodForm";
import { nutrientMeasures } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { detailKeys, macroKeys, type NutrientKey } from "@/src/records/nutrients";

type Props = { control: Control<TypedFood, unknown, FoodDetails> };

export default function NutrientFields({ control }: Props): ReactNode {
  const field = (key: NutrientKey, placeholder?: string): ReactNode => (
    <FigureField
      key={key}
      control={control}
      name={`per100.${key}`}
      label={t(`nutrients.${key}`)}
      unit={nutrientMeasures[key].unit}
      placeholder={placeholder}
    />
  );
  return (
    <Columns minWidth={132}>
      {field("kcal")}
      {macroKeys.map((key) => field(key, "0"))}
      {detailKeys.map((key) => field(key, t("form.optional")))}
    </Columns>
  );
}
