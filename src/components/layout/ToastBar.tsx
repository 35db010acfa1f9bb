import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, sizes, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import IconButton from "@/src/components/ui/IconButton";
import { useToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";

export default function ToastBar(): ReactNode {
  const { toast, dismiss, undo } = useToast();
  if (!toast) return null;
  return (
    <View style={styles.toast}>
      {toast.failed && <WarningCircleIcon size={sizes.icon} weight="fill" color={colors.text} />}
      <AppText
        role="alert"
        variant="small"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        numberOfLines={toast.failed ? undefined : 2}
        style={styles.message}
      >
        {toast.message}
      </AppText>
      {toast.onUndo && <Button kind="quiet" label={t("actions.undo")} onPress={undo} />}
      <IconButton kind="quiet" icon={XIcon} label={t("actions.dismiss")} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.sm,
    backgroundColor: colors.border,
    borderColor: colors.track,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  message: { flex: 1, minWidth: 0, margin: space.sm },
});
