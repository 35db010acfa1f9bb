import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { macroColors, space } from "@/constants/theme";
import Columns from "@/src/components/layout/Columns";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { nutrientMeasures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { detailKeys, macroKeys, type NutrientKey, type Nutrients } from "@/src/records/nutrients";

type Props = {
  /** Undefined while the amount cannot be read. */
  nutrients: Nutrients | undefined;
};

const tileColors = { kcal: "accent", ...macroColors } as const;

export default function NutrientTiles({ nutrients }: Props): ReactNode {
  const formats = useFormats();

  function amountOf(key: NutrientKey): string | undefined {
    const value = nutrients?.[key];
    return value === undefined ? undefined : formats.amount(value, nutrientMeasures[key]);
  }

  const spoken = (key: NutrientKey): string =>
    `${t(`nutrients.${key}`)}, ${amountOf(key) ?? t("nutrients.unknown")}`;

  return (
    <Card>
      <Columns minWidth={56} gap={space.xs}>
        {(["kcal", ...macroKeys] as const).map((key) => (
          <View key={key} accessible aria-label={spoken(key)} style={styles.tile}>
            <AppText variant="heading" color={tileColors[key]} centered>
              {(key === "kcal" ? formats.figure(nutrients?.kcal) : amountOf(key)) || "–"}
            </AppText>
            <AppText variant="tiny" color="muted">
              {key === "kcal" ? nutrientMeasures.kcal.unit : t(`nutrients.${key}`)}
            </AppText>
          </View>
        ))}
      </Columns>
      <View style={styles.details}>
        {detailKeys.map((key) => (
          <View key={key} accessible aria-label={spoken(key)}>
            <Spread>
              <Note>{t(`nutrients.${key}`)}</Note>
              <AppText variant="amount">{amountOf(key) ?? "–"}</AppText>
            </Spread>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center" },
  details: { gap: space.xs },
});
