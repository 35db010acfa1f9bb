import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import NewPortionForm from "@/src/components/portion/NewPortionForm";
import IconButton from "@/src/components/ui/IconButton";
import type { PortionChoice } from "@/src/features/diary/portionForm";
import { unitsOf } from "@/src/features/diary/quantities";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { useLogFoods } from "@/src/hooks/useDiary";
import { t } from "@/src/i18n";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{ offer: FoodOffer; slot: MealSlot }>;

export default function PortionScreen({ route }: Props): ReactNode {
  const { offer, slot } = route.params;
  const { food } = offer;
  const navigation = useNavigation();
  const logFoods = useLogFoods();

  async function save(choice: PortionChoice): Promise<void> {
    await logFoods([{ food, quantity: choice }], choice);
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <NewPortionForm
      // The editor can send the food back with other units, which start the form afresh.
      key={JSON.stringify(unitsOf(food))}
      offer={offer}
      slot={slot}
      onSave={save}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          label={t("portion.editFood")}
          onPress={() => navigation.navigate("FoodEditor", { id: food.id, start: food, slot })}
        />
      }
    />
  );
}
