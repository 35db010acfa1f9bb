import type { ReactNode } from "react";
import Sheet from "@/src/components/layout/Sheet";
import Note from "@/src/components/ui/Note";
import OptionList from "@/src/components/ui/OptionList";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import type { TypedMealRow } from "@/src/hooks/useTypedMeal";
import { t } from "@/src/i18n";

type Props = { row: TypedMealRow; onClose: () => void };

export default function FoodChoiceSheet({ row, onClose }: Props): ReactNode {
  const formats = useFormats();
  const choices = new Map(row.choices().map((offer) => [offer.food.id, offer]));
  const title = t("typedMeal.chooseFood", { query: row.query });

  function describe(id: string): string {
    const food = choices.get(id)?.food;
    if (!food) return "";
    const kcal = formats.amount(food.per100.kcal, measures.kcal);
    const energy = t("typedMeal.per100", { kcal, unit: food.baseUnit });
    return [food.brand, !food.servingsOnly && energy].filter(Boolean).join(" · ");
  }

  function choose(id: string): void {
    onClose();
    // Another food has other units, so its quantity starts again from what was typed.
    if (id !== row.food?.id)
      row.change({ match: choices.get(id), amount: undefined, unit: undefined });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {choices.size === 0 ? (
        <Note>{t("typedMeal.noChoices")}</Note>
      ) : (
        <OptionList
          label={title}
          options={[...choices.keys()]}
          nameOf={(id) => choices.get(id)?.food.name ?? ""}
          hintOf={describe}
          value={row.food?.id ?? ""}
          onChange={choose}
        />
      )}
    </Sheet>
  );
}
