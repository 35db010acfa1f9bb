import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { space } from "@/constants/theme";
import DateField from "@/src/components/form/DateField";
import FigureField from "@/src/components/form/FigureField";
import TextField from "@/src/components/form/TextField";
import Columns from "@/src/components/layout/Columns";
import type { Totals, TypedTotals } from "@/src/features/diary/totalsForm";
import { measures } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import { macroKeys } from "@/src/records/nutrients";
import MealField from "./MealField";

type Props = { control: Control<TypedTotals, unknown, Totals>; onSubmit: () => void };

export default function TotalsFields({ control, onSubmit }: Props): ReactNode {
  return (
    <>
      <FigureField
        control={control}
        name="kcal"
        label={t("nutrients.kcal")}
        unit={measures.kcal.unit}
        autoFocus
        onSubmitEditing={onSubmit}
      />
      <MealField control={control} name="meal" />
      <TextField
        control={control}
        name="name"
        label={t("entry.name")}
        placeholder={t("form.optional")}
      />
      <Columns minWidth={84} gap={space.sm}>
        {macroKeys.map((key) => (
          <FigureField
            key={key}
            control={control}
            name={key}
            label={t(`nutrients.${key}`)}
            unit={measures.g.unit}
            placeholder="–"
          />
        ))}
      </Columns>
      <DateField control={control} name="date" />
    </>
  );
}
