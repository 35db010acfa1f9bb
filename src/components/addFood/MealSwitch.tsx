import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import Sheet from "@/src/components/layout/Sheet";
import AppText from "@/src/components/ui/AppText";
import OptionList from "@/src/components/ui/OptionList";
import Tappable from "@/src/components/ui/Tappable";
import { nameDay } from "@/src/features/days/dayNames";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { measures } from "@/src/features/numbers/measures";
import { useToday } from "@/src/hooks/useDays";
import { useFoodEntries } from "@/src/hooks/useDiary";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { meals, type Meal, type MealSlot } from "@/src/records/foodEntry";

type Props = { slot: MealSlot; onChange: (slot: MealSlot) => void };

/** A title that names the meal being added to with its running total, and changes the meal. */
export default function MealSwitch({ slot, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  const name = t(`meals.${slot.meal}`);
  const logged = useFoodEntries(slot.date)?.filter(({ meal }) => meal === slot.meal) ?? [];
  const kcal = useFormats().amount(totalNutrients(logged).kcal, measures.kcal);
  const details = [
    ...(slot.date === today ? [] : [nameDay(slot.date, today)]),
    ...(logged.length === 0 ? [] : [t("addFood.soFar", { kcal })]),
  ];

  function choose(meal: Meal): void {
    setChoosing(false);
    onChange({ ...slot, meal });
  }

  return (
    <>
      <Tappable
        aria-label={t("addFood.changeMeal", { meal: name })}
        onPress={() => setChoosing(true)}
      >
        <View style={styles.title}>
          <AppText variant="lead" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {name}
          </AppText>
          <CaretDownIcon size={sizes.iconSmall} weight="bold" color={colors.accent} />
        </View>
        {details.length > 0 && (
          <AppText variant="tiny" color="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {details.join(" · ")}
          </AppText>
        )}
      </Tappable>
      {choosing && (
        <Sheet title={t("addFood.chooseMeal")} onClose={() => setChoosing(false)}>
          <OptionList
            label={t("portion.meal")}
            options={meals}
            nameOf={(meal) => t(`meals.${meal}`)}
            value={slot.meal}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
