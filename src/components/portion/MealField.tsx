import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import ChoiceField from "@/src/components/form/ChoiceField";
import type { FieldProps } from "@/src/components/form/fieldProps";
import { t } from "@/src/i18n";
import { meals, type Meal } from "@/src/records/foodEntry";

export default function MealField<Typed extends FieldValues, Result>(
  field: FieldProps<Typed, Result, Meal>,
): ReactNode {
  return (
    <ChoiceField
      {...field}
      label={t("portion.meal")}
      options={meals}
      nameOf={(meal) => t(`meals.${meal}`)}
    />
  );
}
