import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, sizes, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { nutrientsOf } from "@/src/features/diary/entries";
import { formatQuantity } from "@/src/features/diary/quantities";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { measures } from "@/src/features/numbers/measures";
import { useFoodChoice } from "@/src/hooks/useFoodChoices";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = {
  offer: FoodOffer;
  onOpen: (offer: FoodOffer) => void;
  onLog: (offer: FoodOffer) => void;
};

export default function FoodRow({ offer, onOpen, onLog }: Props): ReactNode {
  const formats = useFormats();
  const { food, quantity } = offer;
  const starred = useFoodChoice(food.id, "starred");
  const kcal = formats.amount(nutrientsOf(food, quantity).kcal, measures.kcal);
  return (
    <View style={styles.row}>
      <Tappable onPress={() => onOpen(offer)} style={styles.texts}>
        <View style={styles.name}>
          {starred && (
            <View role="img" aria-label={t("addFood.starred")}>
              <StarIcon size={sizes.iconSmall} weight="fill" color={colors.accent} />
            </View>
          )}
          <AppText variant="strong" numberOfLines={2}>
            {food.name}
          </AppText>
        </View>
        {food.brand && (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {food.brand}
          </AppText>
        )}
        <AppText
          variant="small"
          color="muted"
          numberOfLines={2}
        >{`${kcal} · ${formatQuantity(food, quantity, formats)}`}</AppText>
      </Tappable>
      <Tappable
        aria-label={t("addFood.log", { name: food.name })}
        onPress={() => onLog(offer)}
        style={styles.plus}
      >
        <PlusIcon size={sizes.icon} weight="bold" color={colors.accent} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    marginBottom: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  texts: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 10 },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  plus: { width: 56, alignItems: "center", borderLeftWidth: 1, borderLeftColor: colors.border },
});
