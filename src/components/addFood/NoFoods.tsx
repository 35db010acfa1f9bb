import { BowlFoodIcon } from "phosphor-react-native/src/icons/BowlFood";
import type { ReactNode } from "react";
import EmptyState from "@/src/components/ui/EmptyState";
import type { FoodTab } from "@/src/hooks/useFoodFinder";
import { t } from "@/src/i18n";

type Props = { tab: FoodTab };

export default function NoFoods({ tab }: Props): ReactNode {
  return (
    <EmptyState
      icon={BowlFoodIcon}
      title={t(`addFood.empty.${tab}.title`)}
      message={t(`addFood.empty.${tab}.message`)}
    />
  );
}
