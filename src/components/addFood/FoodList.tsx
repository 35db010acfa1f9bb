import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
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
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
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
      // The end of the list can be scrolled clear of the keyboard, and of a toast above that.
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: keyboardHeight + 72 }}
    />
  );
}

const styles = StyleSheet.create({
  above: { marginBottom: space.md },
  footer: { gap: space.sm },
});
