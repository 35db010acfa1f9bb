import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import ChoiceField from "@/src/components/form/ChoiceField";
import FigureField from "@/src/components/form/FigureField";
import TextField from "@/src/components/form/TextField";
import SectionTitle from "@/src/components/ui/SectionTitle";
import type { FoodDetails, TypedFood } from "@/src/features/foods/foodForm";
import { t } from "@/src/i18n";
import { baseUnits } from "@/src/records/food";
import NutrientFields from "./NutrientFields";
import PortionRows from "./PortionRows";

type Props = { control: Control<TypedFood, unknown, FoodDetails> };

export default function FoodFields({ control }: Props): ReactNode {
  const unit = useWatch({ control, name: "baseUnit" });
  const optional = t("form.optional");
  return (
    <>
      <TextField control={control} name="name" label={t("foodEditor.name")} />
      <TextField
        control={control}
        name="brand"
        label={t("foodEditor.brand")}
        placeholder={optional}
      />
      <TextField
        control={control}
        name="externalCode"
        label={t("foodEditor.barcode")}
        placeholder={optional}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="baseUnit"
        label={t("foodEditor.measuredIn")}
        options={baseUnits}
        nameOf={(option) => t(`foodEditor.baseUnits.${option}`)}
      />
      <SectionTitle>{t("foodEditor.per100", { unit })}</SectionTitle>
      <NutrientFields control={control} />
      <SectionTitle>{t("foodEditor.portions")}</SectionTitle>
      <FigureField
        control={control}
        name="servingSize"
        label={t("foodEditor.servingSize")}
        unit={unit}
        placeholder={optional}
      />
      <PortionRows control={control} unit={unit} />
    </>
  );
}
