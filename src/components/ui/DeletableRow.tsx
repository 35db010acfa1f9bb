import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, sizes, space } from "@/constants/theme";
import { useIsTextLarge } from "@/src/hooks/useIsTextLarge";
import { t } from "@/src/i18n";
import AppText from "./AppText";
import Tappable from "./Tappable";

type Props = {
  title: string;
  detail?: string;
  figure: string;
  onPress: () => void;
  onDelete: () => void;
};

const ACTION_WIDTH = 88;

/** A logged thing. A tap opens it and a swipe to the left deletes it. */
export default function DeletableRow({
  title,
  detail,
  figure,
  onPress,
  onDelete,
}: Props): ReactNode {
  const textIsLarge = useIsTextLarge();
  const swipeable = useRef<SwipeableMethods>(null);

  function deleteRow(): void {
    // If the write fails, the row is back in its place.
    swipeable.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpen={deleteRow}
      childrenContainerStyle={styles.face}
      renderRightActions={() => (
        <View style={styles.action}>
          <TrashIcon size={sizes.icon} weight="fill" color={colors.onAccent} />
        </View>
      )}
    >
      <Tappable
        onPress={onPress}
        accessibilityActions={[{ name: "delete", label: t("actions.delete") }]}
        onAccessibilityAction={onDelete}
        style={[styles.row, !textIsLarge && styles.sideBySide]}
      >
        <View style={!textIsLarge && styles.texts}>
          <AppText numberOfLines={2}>{title}</AppText>
          {detail ? (
            <AppText variant="small" color="muted" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText variant="amount">{figure}</AppText>
      </Tappable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  face: { backgroundColor: colors.card },
  row: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
});
