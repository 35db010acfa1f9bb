import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import TopBar from "@/src/components/navigation/TopBar";
import IngredientsTitle from "@/src/components/recipes/IngredientsTitle";
import IconButton from "@/src/components/ui/IconButton";
import Segments from "@/src/components/ui/Segments";
import type { FoodDestination } from "@/src/features/foods/foodOffer";
import { foodTabs, type FoodFinder } from "@/src/hooks/useFoodFinder";
import { t } from "@/src/i18n";
import MealSwitch from "./MealSwitch";
import SearchBox from "./SearchBox";

type Props = {
  finder: FoodFinder;
  slot: FoodDestination;
  onChangeSlot: (slot: FoodDestination) => void;
  onScan: () => void;
  onQuickAdd: () => void;
};

export default function AddFoodHeader({
  finder,
  slot,
  onChangeSlot,
  onScan,
  onQuickAdd,
}: Props): ReactNode {
  return (
    <>
      <TopBar
        title={
          slot.asIngredient ? (
            <IngredientsTitle />
          ) : (
            <MealSwitch slot={slot} onChange={onChangeSlot} />
          )
        }
        actions={
          <>
            {!slot.asIngredient && (
              <IconButton icon={LightningIcon} label={t("diary.quickAdd")} onPress={onQuickAdd} />
            )}
            <IconButton icon={BarcodeIcon} label={t("diary.scan")} onPress={onScan} />
          </>
        }
      />
      <View style={styles.controls}>
        <SearchBox query={finder.text} onChange={finder.type} onSubmit={finder.online.searchNow} />
        <Segments
          tabs
          label={t("addFood.lists")}
          options={foodTabs}
          nameOf={(tab) => t(`addFood.${tab}`)}
          value={finder.tab}
          onChange={finder.showTab}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
