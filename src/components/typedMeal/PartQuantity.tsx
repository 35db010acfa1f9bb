import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, insetSurface, sizes, space } from "@/constants/theme";
import { figureBox } from "@/src/components/form/figureBox";
import Sheet from "@/src/components/layout/Sheet";
import AppText from "@/src/components/ui/AppText";
import OptionList from "@/src/components/ui/OptionList";
import Tappable from "@/src/components/ui/Tappable";
import TextBox from "@/src/components/ui/TextBox";
import { describeUnit, offeredUnits } from "@/src/features/diary/quantities";
import { useFormats } from "@/src/hooks/useFormats";
import type { TypedMealRow } from "@/src/hooks/useTypedMeal";
import { t } from "@/src/i18n";
import type { FoodDraft } from "@/src/records/food";

type Props = { row: TypedMealRow; food: FoodDraft };

export default function PartQuantity({ row, food }: Props): ReactNode {
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const { amount, unit = "", problem, change } = row;
  const unitName = unit ? describeUnit(food, unit, formats) : t("typedMeal.chooseUnit");

  function choose(next: string): void {
    setChoosing(false);
    change({ unit: next });
  }

  return (
    <View style={styles.quantity}>
      <View style={styles.amount}>
        <TextBox
          {...figureBox()}
          aria-label={t("typedMeal.amount", { name: food.name })}
          value={amount}
          onChangeText={(text) => change({ amount: text })}
          invalid={Boolean(unit && problem)}
        />
      </View>
      <Tappable
        aria-label={t("typedMeal.changeUnit", { unit: unitName, name: food.name })}
        onPress={() => setChoosing(true)}
        style={[styles.unit, !unit && styles.unchosen]}
      >
        <AppText variant="small">{unitName}</AppText>
        <CaretDownIcon size={sizes.iconSmall} weight="bold" color={colors.accent} />
      </Tappable>
      {choosing && (
        <Sheet title={food.name} onClose={() => setChoosing(false)}>
          <OptionList
            label={t("portion.unit")}
            options={offeredUnits(food, formats.units, unit)}
            nameOf={(option) => describeUnit(food, option, formats)}
            value={unit}
            onChange={choose}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: "row", gap: space.sm },
  amount: { flex: 1 },
  unit: {
    flex: 1.6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingHorizontal: space.md,
    ...insetSurface,
  },
  unchosen: { borderColor: colors.danger },
});
