import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { OPEN_FOOD_FACTS_SITE } from "@/src/config/sources";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";

/** The data's licence asks for this credit and link wherever the data shows. */
export default function ProviderCredit(): ReactNode {
  const { links } = useRuntime().device;
  return (
    <Tappable role="link" onPress={() => links.openUrl(OPEN_FOOD_FACTS_SITE)}>
      <AppText variant="tiny" color="muted" centered style={styles.link}>
        {t("packagedFoods.credit")}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
