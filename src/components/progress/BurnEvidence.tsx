import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import ProgressBar from "@/src/components/ui/ProgressBar";
import { evidenceKeys, neededEvidence, type Evidence } from "@/src/features/progress/measuredBurn";
import { t } from "@/src/i18n";

type Props = { evidence: Evidence };

/** What is still missing before the burn can be measured. */
export default function BurnEvidence({ evidence }: Props): ReactNode {
  return evidenceKeys.map((key) => {
    const name = t(`burn.evidence.${key}`);
    const missing = neededEvidence[key] - evidence[key];
    const status = missing > 0 ? t("burn.missing", { missing }) : t("burn.enough");
    return (
      <View key={key} accessible aria-label={`${name}, ${status}`} style={styles.row}>
        <Spread>
          <AppText variant="small">{name}</AppText>
          <AppText variant="amount" color={missing > 0 ? "text" : "accent"}>
            {status}
          </AppText>
        </Spread>
        <ProgressBar value={evidence[key]} target={neededEvidence[key]} color="accent" />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
});
