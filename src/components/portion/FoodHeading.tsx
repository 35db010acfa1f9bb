import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/ui/AppText";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { FoodSnapshot } from "@/src/records/food";

type Props = { food: FoodSnapshot };

export default function FoodHeading({ food }: Props): ReactNode {
  const { amount } = useFormats();
  const { kcal, proteinG, carbG, fatG } = food.per100;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="lead">
        {food.name}
      </AppText>
      {food.brand && <AppText color="muted">{food.brand}</AppText>}
      {!food.servingsOnly && (
        <AppText variant="tiny" color="muted">
          {t("portion.per100", {
            unit: food.baseUnit,
            kcal: amount(kcal, measures.kcal),
            protein: amount(proteinG, measures.g),
            carbs: amount(carbG, measures.g),
            fat: amount(fatG, measures.g),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
