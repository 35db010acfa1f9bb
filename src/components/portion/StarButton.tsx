import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactNode } from "react";
import IconButton from "@/src/components/ui/IconButton";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useFoodChoice, useSetStar } from "@/src/hooks/useFoodChoices";
import { t } from "@/src/i18n";
import type { FoodDraft } from "@/src/records/food";

type Props = { food: FoodDraft };

export default function StarButton({ food }: Props): ReactNode {
  const starred = useFoodChoice(food.id, "starred");
  const setStar = useSetStar();
  return (
    <IconButton
      icon={StarIcon}
      filled={starred}
      label={t(starred ? "portion.unstar" : "portion.star")}
      onPress={() => reportFailure(setStar(food, !starred))}
    />
  );
}
