import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, corners, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import { t } from "@/src/i18n";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A panel over the screen, for choosing. It covers toasts and takes no typing: close it to act. */
export default function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => Keyboard.dismiss()}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + space.lg }]}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="lead"
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              numberOfLines={2}
            >
              {title}
            </AppText>
            <IconButton kind="quiet" icon={XIcon} label={t("actions.close")} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: space.lg,
    padding: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
