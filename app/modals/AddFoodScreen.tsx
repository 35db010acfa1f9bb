import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { CookingPotIcon } from "phosphor-react-native/src/icons/CookingPot";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState, type ReactNode } from "react";
import { returnTo } from "@/app/navigation/returnTo";
import { space } from "@/constants/theme";
import AddFoodHeader from "@/src/components/addFood/AddFoodHeader";
import FoodList from "@/src/components/addFood/FoodList";
import NoFoods from "@/src/components/addFood/NoFoods";
import EverydayResults from "@/src/components/everydayFoods/EverydayResults";
import Columns from "@/src/components/layout/Columns";
import Page from "@/src/components/layout/Page";
import OnlineResults from "@/src/components/packagedFoods/OnlineResults";
import TypedMealReview from "@/src/components/typedMeal/TypedMealReview";
import Button from "@/src/components/ui/Button";
import type { FoodDestination, FoodOffer } from "@/src/features/foods/foodOffer";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useFoodFinder } from "@/src/hooks/useFoodFinder";
import { useLastAction } from "@/src/hooks/useLastAction";
import { useLogging } from "@/src/hooks/useLogging";
import { useClearedToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";

type Props = StaticScreenProps<{ slot: FoodDestination }>;

export default function AddFoodScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const [slot, setSlot] = useState(route.params.slot);
  const finder = useFoodFinder(slot);
  const { tab, query, offers, typedMeal } = finder;
  const { addFoods } = useLogging();
  const { finish } = useLastAction();
  useClearedToast();
  const name = finder.text.trim();

  const onOpen = (offer: FoodOffer): void => navigation.navigate("Portion", { offer, slot });

  /** After a search, the field is emptied for the next one. */
  const onLog = (offer: FoodOffer): void =>
    reportFailure(addFoods([offer], slot).then(() => query && finder.type("")));

  async function logMeal(parts: FoodOffer[]): Promise<void> {
    await addFoods(parts, slot);
    navigation.dispatch(returnTo(slot));
  }

  const header = (
    <AddFoodHeader
      finder={finder}
      slot={slot}
      onChangeSlot={setSlot}
      onScan={() => navigation.navigate("Scanner", { slot })}
      onQuickAdd={() => navigation.navigate("QuickAdd", { slot })}
    />
  );
  if (typedMeal) {
    return (
      <Page header={header}>
        <TypedMealReview
          meal={typedMeal}
          asIngredient={slot.asIngredient}
          onLog={(parts) => finish(() => logMeal(parts))}
        />
      </Page>
    );
  }

  const createFood = (
    <Button
      kind="secondary"
      icon={PlusIcon}
      label={t("addFood.createFood")}
      onPress={() => navigation.navigate("FoodEditor", { start: { name }, slot })}
    />
  );
  const createRecipe = !slot.asIngredient && (
    <Button
      kind="secondary"
      icon={CookingPotIcon}
      label={t("addFood.createRecipe")}
      onPress={() =>
        navigation.navigate("RecipeEditor", { name, recipe: { ingredients: [] }, slot })
      }
    />
  );
  const results = { query, slot, listed: offers ?? [], onOpen, onLog };

  return (
    <Page scrolls={false} header={header}>
      {offers && (
        <FoodList
          key={tab}
          offers={offers}
          onOpen={onOpen}
          onLog={onLog}
          above={
            tab === "myFoods" && (
              <Columns minWidth={170} gap={space.sm}>
                {createFood}
                {createRecipe}
              </Columns>
            )
          }
          whenEmpty={query ? undefined : <NoFoods tab={tab} />}
        >
          {query !== "" && (
            <EverydayResults {...results}>
              <OnlineResults {...results} search={finder.online} />
            </EverydayResults>
          )}
          {tab !== "myFoods" && createFood}
        </FoodList>
      )}
    </Page>
  );
}
