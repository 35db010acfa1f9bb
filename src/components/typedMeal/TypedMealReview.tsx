import { BowlFoodIcon } from "phosphor-react-native/src/icons/BowlFood";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { MAX_MEAL_LENGTH } from "@/src/features/foods/typedMeal";
import type { TypedMeal } from "@/src/hooks/useTypedMeal";
import { t } from "@/src/i18n";
import LogMealButton from "./LogMealButton";
import PartCard from "./PartCard";

type Props = { meal: TypedMeal; asIngredient?: boolean; onLog: (offers: FoodOffer[]) => void };

/** The button comes first, where the keyboard cannot cover it. */
export default function TypedMealReview({ meal, ...button }: Props): ReactNode {
  if (meal.kind === "tooLong") {
    return (
      <EmptyState
        icon={BowlFoodIcon}
        title={t("typedMeal.tooLongTitle")}
        message={t("typedMeal.tooLongMessage", { max: MAX_MEAL_LENGTH })}
      />
    );
  }
  return (
    <>
      <LogMealButton parts={meal.rows.filter(({ leftOut }) => !leftOut)} {...button} />
      {meal.rows.map((row, position) => (
        <PartCard key={position} row={row} />
      ))}
      <Button
        kind="quiet"
        icon={MagnifyingGlassIcon}
        label={t("typedMeal.searchInstead")}
        onPress={meal.searchInstead}
      />
    </>
  );
}
