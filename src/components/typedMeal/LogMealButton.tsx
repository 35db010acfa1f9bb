import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import { nutrientsOf } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { ReviewedPart } from "@/src/features/foods/mealReview";
import { sum } from "@/src/features/numbers/arithmetic";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = { parts: ReviewedPart[]; onLog: (offers: FoodOffer[]) => void };

/** Waits until every part is settled, so that none is dropped unseen. */
export default function LogMealButton({ parts, onLog }: Props): ReactNode {
  const formats = useFormats();
  const offers = parts.flatMap(({ offer }) => offer ?? []);
  const unsettled = parts.length - offers.length;

  function label(): string {
    if (parts.length === 0) return t("typedMeal.nothingLeft");
    if (unsettled > 0) return t("typedMeal.unsettled", { count: unsettled });
    const kcal = sum(offers.map(({ food, quantity }) => nutrientsOf(food, quantity).kcal));
    return t("typedMeal.log", { count: offers.length, kcal: formats.amount(kcal, measures.kcal) });
  }

  return (
    <Button
      label={label()}
      disabled={unsettled > 0 || parts.length === 0}
      onPress={() => onLog(offers)}
    />
  );
}
