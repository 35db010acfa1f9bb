import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Note from "@/src/components/ui/Note";
import Tappable from "@/src/components/ui/Tappable";
import { nutrientsOf } from "@/src/features/diary/entries";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import type { TypedMealRow } from "@/src/hooks/useTypedMeal";
import { t } from "@/src/i18n";
import FoodChoiceSheet from "./FoodChoiceSheet";

type Props = { row: TypedMealRow; name: string };

/** A part's food, which a tap changes, and its calories. */
export default function PartFood({ row, name }: Props): ReactNode {
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const { food, offer, leftOut } = row;
  const kcal = offer && formats.amount(nutrientsOf(offer.food, offer.quantity).kcal, measures.kcal);
  return (
    <View style={styles.food}>
      <Spread>
        <Tappable
          aria-label={t("typedMeal.changeFood", { name })}
          disabled={leftOut}
          onPress={() => setChoosing(true)}
          style={styles.button}
        >
          <View style={styles.name}>
            <AppText variant="strong" numberOfLines={3}>
              {name}
            </AppText>
            <View>
              <CaretDownIcon size={sizes.iconSmall} weight="bold" color={colors.accent} />
            </View>
          </View>
          {food?.brand && <Note>{food.brand}</Note>}
        </Tappable>
        <AppText variant="amount" color="muted" style={styles.kcal}>
          {leftOut ? t("typedMeal.leftOut") : kcal}
        </AppText>
      </Spread>
      {choosing && <FoodChoiceSheet row={row} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  food: { flex: 1 },
  button: { flexShrink: 1, paddingVertical: space.xs },
  kcal: { paddingVertical: space.xs },
  name: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
