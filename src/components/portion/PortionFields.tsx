import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { figureBox } from "@/src/components/form/figureBox";
import FigureField from "@/src/components/form/FigureField";
import AppText from "@/src/components/ui/AppText";
import Chips from "@/src/components/ui/Chips";
import { nutrientsOf } from "@/src/features/diary/entries";
import {
  amountRule,
  type PortionChoice,
  type TypedPortion,
} from "@/src/features/diary/portionForm";
import { describeUnit, offeredUnits, usualQuantity } from "@/src/features/diary/quantities";
import { figureOr } from "@/src/features/forms/readFigure";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { FoodSnapshot } from "@/src/records/food";
import FoodHeading from "./FoodHeading";
import NutrientTiles from "./NutrientTiles";

type Props = {
  food: FoodSnapshot;
  form: UseFormReturn<TypedPortion, unknown, PortionChoice>;
  onSubmit: () => void;
  /** Further fields, between the amount and what it comes to. */
  children?: ReactNode;
};

export default function PortionFields({ food, form, onSubmit, children }: Props): ReactNode {
  const formats = useFormats();
  const { control, setValue } = form;
  const [typedAmount, unit] = useWatch({ control, name: ["amount", "unit"] });
  const [amountIsOwn, setAmountIsOwn] = useState(false);
  const amount = figureOr(undefined, typedAmount, amountRule(food, unit), formats);
  const nutrients = amount === undefined ? undefined : nutrientsOf(food, { amount, unit });
  const units = offeredUnits(food, formats.units, unit);

  function typeAmount(text: string): void {
    setAmountIsOwn(true);
    setValue("amount", text, { shouldDirty: true });
    form.clearErrors("amount");
  }

  /** A typed amount stays. A suggested one follows the unit, so 100 g never becomes 100 slices. */
  function changeUnit(next: string): void {
    if (next === unit) return;
    setValue("unit", next, { shouldDirty: true });
    if (!amountIsOwn) setValue("amount", formats.figure(usualQuantity(food, next).amount));
    form.clearErrors("amount");
  }

  return (
    <>
      <FoodHeading food={food} />
      <FigureField
        control={control}
        name="amount"
        label={t("portion.amount")}
        after={
          <>
            {figureBox(unit).after}
            {/* The keyboard covers the tiles below, so the calories show here too. */}
            {nutrients && (
              <AppText
                variant="amount"
                color="accent"
                maxFontSizeMultiplier={1.2}
                aria-hidden
              >{`= ${formats.amount(nutrients.kcal, measures.kcal)}`}</AppText>
            )}
          </>
        }
        autoFocus
        onChangeText={typeAmount}
        onSubmitEditing={onSubmit}
      />
      {units.length > 1 && (
        <Chips
          label={t("portion.unit")}
          options={units}
          nameOf={(option) => describeUnit(food, option, formats)}
          value={unit}
          onChange={changeUnit}
        />
      )}
      {children}
      <NutrientTiles nutrients={nutrients} />
    </>
  );
}
