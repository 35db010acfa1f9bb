import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import { nutrientsOf } from "@/src/features/diary/entries";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import type { ReviewedPart } from "@/src/features/foods/mealReview";
import { sum } from "@/src/features/numbers/arithmetic";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = {
  parts: ReviewedPart[];
  asIngredient?: boolean;
  onLog: (offers: FoodOffer[]) => void;
};

/** Waits until every part is settled, so that none is dropped unseen. */
export default function LogMealButton({ parts, asIngredient, onLog }: Props): ReactNode {
  const formats = useFormats();
  const offers = parts.flatMap(({ offer }) => offer ?? []);
  const unsettled = parts.length - offers.length;

  if (unsettled > 0 || parts.length === 0) {
    return (
      <View style={styles.waiting}>
        <AppText variant="strong" color="muted" centered>
          {unsettled > 0
            ? t("typedMeal.unsettled", { count: unsettled })
            : t("typedMeal.nothingLeft")}
        </AppText>
      </View>
    );
  }

  const total = sum(offers.map(({ food, quantity }) => nutrientsOf(food, quantity).kcal));
  const kcal = formats.amount(total, measures.kcal);
  return (
    <Button
      label={t(asIngredient ? "typedMeal.add" : "typedMeal.log", { count: offers.length, kcal })}
      onPress={() => onLog(offers)}
    />
  );
}

const styles = StyleSheet.create({
  // As high as the button, so that the parts below do not jump.
  waiting: { minHeight: sizes.control, justifyContent: "center" },
});
