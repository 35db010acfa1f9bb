import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { BowlFoodIcon } from "phosphor-react-native/src/icons/BowlFood";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import FoodRow from "@/src/components/addFood/FoodRow";
import MealSwitch from "@/src/components/addFood/MealSwitch";
import SearchBox from "@/src/components/addFood/SearchBox";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import Segments from "@/src/components/ui/Segments";
import { MIN_QUERY_LENGTH } from "@/src/features/foods/foodSearch";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useLogFoods } from "@/src/hooks/useDiary";
import { usePersonalFoods } from "@/src/hooks/useFoods";
import { t } from "@/src/i18n";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{ slot: MealSlot }>;

const tabs = ["recent", "myFoods", "results"] as const;

export default function AddFoodScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const [slot, setSlot] = useState(route.params.slot);
  const [query, setQuery] = useState("");
  const [tab, setTab] = useState<(typeof tabs)[number]>("recent");
  const foods = usePersonalFoods(slot);
  const logFoods = useLogFoods();

  const name = query.trim();
  const searching = name.length >= MIN_QUERY_LENGTH;
  const offers = {
    recent: foods?.recent,
    myFoods: foods?.own,
    results: searching ? foods?.search(name) : [],
  }[tab];
  const emptiness = (
    { recent: "noRecent", myFoods: "noOwn", results: searching ? "noResults" : "typeMore" } as const
  )[tab];

  function search(text: string): void {
    setQuery(text);
    setTab(text.trim().length >= MIN_QUERY_LENGTH ? "results" : "recent");
  }

  return (
    <Page scrolls={false} header={<TopBar title={<MealSwitch slot={slot} onChange={setSlot} />} />}>
      <View style={styles.controls}>
        <SearchBox query={query} onChange={search} />
        <Segments
          tabs
          label={t("addFood.lists")}
          options={tabs}
          nameOf={(each) => t(`addFood.${each}`)}
          value={tab}
          onChange={setTab}
        />
      </View>
      {offers && (
        <FlashList
          data={offers}
          keyExtractor={({ food }) => food.id}
          renderItem={({ item }) => (
            <FoodRow
              offer={item}
              onOpen={(offer) => navigation.navigate("Portion", { offer, slot })}
              onLog={(offer) => reportFailure(logFoods([offer], slot))}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={BowlFoodIcon}
              title={t(`addFood.${emptiness}Title`)}
              message={t(`addFood.${emptiness}Message`)}
            />
          }
          ListFooterComponent={
            <Button
              kind="secondary"
              icon={PlusIcon}
              label={t("addFood.createFood")}
              onPress={() => navigation.navigate("FoodEditor", { start: { name }, slot })}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: 72 },
});
