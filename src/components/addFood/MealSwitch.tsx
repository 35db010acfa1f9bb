import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import Sheet from "@/src/components/layout/Sheet";
import AppText from "@/src/components/ui/AppText";
import Note from "@/src/components/ui/Note";
import OptionList from "@/src/components/ui/OptionList";
import Tappable from "@/src/components/ui/Tappable";
import { nameDay } from "@/src/features/days/dayNames";
import { useToday } from "@/src/hooks/useDays";
import { t } from "@/src/i18n";
import { meals, type Meal, type MealSlot } from "@/src/records/foodEntry";

type Props = { slot: MealSlot; onChange: (slot: MealSlot) => void };

/** A title that names the meal being added to, and changes it. */
export default function MealSwitch({ slot, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  const name = t(`meals.${slot.meal}`);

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
          <AppText variant="lead" maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
          <CaretDownIcon size={sizes.iconSmall} weight="bold" color={colors.accent} />
        </View>
        {slot.date !== today && <Note>{nameDay(slot.date, today)}</Note>}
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
