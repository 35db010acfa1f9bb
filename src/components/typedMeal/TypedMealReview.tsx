import type { ReactNode } from "react";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { TypedMeal } from "@/src/hooks/useTypedMeal";

type Props = { meal: TypedMeal; onLog: (offers: FoodOffer[]) => void };

export default function TypedMealReview(props: Props): ReactNode {
  return null;
}
