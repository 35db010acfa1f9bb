import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import FoodRow from "./FoodRow";

type Props = {
  offers: FoodOffer[];
  onOpen: (offer: FoodOffer) => void;
  onLog: (offer: FoodOffer) => void;
  above?: ReactNode;
  whenEmpty?: ReactElement;
  /** What follows the rows. */
  children: ReactNode;
};

export default function FoodList({
  offers,
  onOpen,
  onLog,
  above,
  whenEmpty,
  children,
}: Props): ReactNode {
  return (
    <FlashList
      data={offers}
      keyExtractor={({ food }) => food.id}
      renderItem={({ item }) => <FoodRow offer={item} onOpen={onOpen} onLog={onLog} />}
      ListHeaderComponent={above ? <View style={styles.above}>{above}</View> : null}
      ListEmptyComponent={whenEmpty}
      ListFooterComponent={<View style={styles.footer}>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can be scrolled clear of a toast.
  list: { paddingHorizontal: space.lg, paddingBottom: 72 },
  above: { marginBottom: space.md },
  footer: { gap: space.sm },
});
