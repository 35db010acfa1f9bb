import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { macroColors, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import ProgressBar from "@/src/components/ui/ProgressBar";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { MacroKey } from "@/src/records/nutrients";

type Props = { macro: MacroKey; grams: number | undefined; target: number };

export default function MacroBar({ macro, grams, target }: Props): ReactNode {
  const { figure } = useFormats();
  return (
    <View style={styles.bar}>
      <AppText variant="tiny" color="muted">
        {t(`nutrients.${macro}`)}
      </AppText>
      <ProgressBar value={grams ?? 0} target={target} color={macroColors[macro]} />
      <AppText variant="amountSmall">
        {t("diary.macroProgress", { grams: figure(grams) || "–", target })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
});
