import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, space } from "@/constants/theme";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import { useHiddenSplash } from "@/src/hooks/useHiddenSplash";
import { t } from "@/src/i18n";

type Props = { cause: "unopened" | "newer" | "crash"; onRetry: () => void };

/** Takes the whole app's place, so it relies on neither the diary nor navigation. */
export default function Trouble({ cause, onRetry }: Props): ReactNode {
  useHiddenSplash();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={WarningCircleIcon}
        title={t(`trouble.${cause}Title`)}
        message={t(`trouble.${cause}Message`)}
      >
        <Button label={t("actions.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", padding: space.lg },
});
