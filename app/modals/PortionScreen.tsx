import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { returnTo } from "@/app/navigation/returnTo";
import NewPortionForm from "@/src/components/portion/NewPortionForm";
import StarButton from "@/src/components/portion/StarButton";
import IconButton from "@/src/components/ui/IconButton";
import type { PortionChoice } from "@/src/features/diary/portionForm";
import { unitsOf } from "@/src/features/diary/quantities";
import type { FoodDestination, FoodOffer } from "@/src/features/foods/foodOffer";
import { useFoodChoice } from "@/src/hooks/useFoodChoices";
import { useLogging } from "@/src/hooks/useLogging";
import { t } from "@/src/i18n";

type Props = StaticScreenProps<{ offer: FoodOffer; slot: FoodDestination }>;

export default function PortionScreen({ route }: Props): ReactNode {
  const { offer, slot } = route.params;
  const { food } = offer;
  const navigation = useNavigation();
  const { addFoods } = useLogging();
  const countsAsWater = useFoodChoice(food.id, "countsAsWater");
  if (countsAsWater === undefined) return null;

  async function save(choice: PortionChoice): Promise<void> {
    await addFoods([{ food, quantity: choice, countsAsWater: choice.countsAsWater }], {
      ...slot,
      meal: choice.meal,
    });
    navigation.dispatch(returnTo(slot));
  }

  function edit(): void {
    const { id, name, recipe, source } = food;
    if (recipe)
      navigation.dispatch(StackActions.replace("RecipeEditor", { id, name, recipe, slot }));
    else
      navigation.navigate("FoodEditor", {
        id: source === "custom" ? id : undefined,
        start: food,
        slot,
      });
  }

  // Only one recipe can be open at a time.
  const editable = !(food.recipe && slot.asIngredient);
  return (
    <NewPortionForm
      // The editor can send the food back with other units, which start the form afresh.
      key={JSON.stringify(unitsOf(food))}
      food={food}
      start={{ ...offer.quantity, ...slot, countsAsWater }}
      asIngredient={slot.asIngredient}
      onSave={save}
      actions={
        <>
          <StarButton food={food} />
          {editable && (
            <IconButton
              icon={PencilSimpleIcon}
              label={t(food.recipe ? "recipe.editTitle" : "portion.editFood")}
              onPress={edit}
            />
          )}
        </>
      }
    />
  );
}
