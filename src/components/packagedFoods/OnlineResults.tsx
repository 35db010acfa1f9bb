import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import FoodRow from "@/src/components/addFood/FoodRow";
import type { ResultsProps } from "@/src/components/addFood/resultsProps";
import Captioned from "@/src/components/ui/Captioned";
import { offerOf } from "@/src/features/foods/foodOffer";
import { isLoggable, type Product, type ProductHit } from "@/src/features/foods/readProduct";
import type { OnlineSearch } from "@/src/hooks/useOnlineSearch";
import { t } from "@/src/i18n";
import ProviderCredit from "./ProviderCredit";
import SearchStatus from "./SearchStatus";
import UncheckedRow from "./UncheckedRow";

type Props = ResultsProps & { search: OnlineSearch };

export default function OnlineResults({ search, slot, listed, onOpen, onLog }: Props): ReactNode {
  const navigation = useNavigation();

  function open(product: Product): void {
    if (isLoggable(product)) onOpen(offerOf(product.food));
    else
      navigation.navigate("FoodEditor", { start: product.food, problems: product.problems, slot });
  }

  const row = (hit: ProductHit): ReactNode =>
    isLoggable(hit) ? (
      <FoodRow key={hit.code} offer={offerOf(hit.food)} onOpen={onOpen} onLog={onLog} />
    ) : (
      <UncheckedRow key={hit.code} hit={hit} onOpen={open} />
    );

  const found = search.status === "done" && search.hits.length > 0;
  const unlisted = search.hits.filter((hit) => !listed.some(({ food }) => food.id === hit.food.id));
  if (found && unlisted.length === 0) return <ProviderCredit />;

  return (
    <Captioned caption={t("packagedFoods.caption")}>
      <View style={styles.section}>
        {found ? (
          <>
            {unlisted.map(row)}
            <ProviderCredit />
          </>
        ) : (
          <SearchStatus status={search.status} onSearch={search.searchNow} />
        )}
      </View>
    </Captioned>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: space.lg },
});
