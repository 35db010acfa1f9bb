import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import FoodRow from "@/src/components/addFood/FoodRow";
import type { ResultsProps } from "@/src/components/addFood/resultsProps";
import Button from "@/src/components/ui/Button";
import Captioned from "@/src/components/ui/Captioned";
import { searchEverydayFoods } from "@/src/features/everydayFoods/everydaySearch";
import { t } from "@/src/i18n";

/** Few enough to leave the online products within reach. */
const ROWS_AT_FIRST = 4;

export default function EverydayRows({ query, listed, onOpen, onLog }: ResultsProps): ReactNode {
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const listedIds = new Set(listed.map(({ food }) => food.id));
  const offers = searchEverydayFoods(query).filter(({ food }) => !listedIds.has(food.id));
  if (offers.length === 0) return null;

  const shown = query === expandedQuery ? offers : offers.slice(0, ROWS_AT_FIRST);
  return (
    <Captioned caption={t("everydayFoods.title")}>
      <View>
        {shown.map((offer) => (
          <FoodRow key={offer.food.id} offer={offer} onOpen={onOpen} onLog={onLog} />
        ))}
        {shown.length < offers.length && (
          <Button
            kind="quiet"
            icon={CaretDownIcon}
            label={t("everydayFoods.showMore")}
            onPress={() => setExpandedQuery(query)}
          />
        )}
      </View>
    </Captioned>
  );
}
