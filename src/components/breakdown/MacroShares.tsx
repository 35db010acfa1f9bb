import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { macroColors, space } from "@/constants/theme";
import MacroDoughnut from "@/src/components/diary/MacroDoughnut";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import RowGroup from "@/src/components/ui/RowGroup";
import { macroPercents } from "@/src/features/goals/macros";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { macroKeys, type Nutrients } from "@/src/records/nutrients";

type Props = { eaten: Nutrients };

export default function MacroShares({ eaten }: Props): ReactNode {
  const formats = useFormats();
  const percents = macroPercents(eaten);
  return (
    <RowGroup caption={t("breakdown.share")}>
      <View style={styles.shares}>
        <MacroDoughnut nutrients={eaten} size={112} thickness={12}>
          <AppText variant="title" maxFontSizeMultiplier={1.1}>
            {formats.figure(eaten.kcal)}
          </AppText>
          <AppText variant="tiny" color="muted" maxFontSizeMultiplier={1.3}>
            {measures.kcal.unit}
          </AppText>
        </MacroDoughnut>
        <View style={styles.legend}>
          {macroKeys.map((key) => (
            <View key={key} accessible aria-label={`${t(`nutrients.${key}`)}, ${percents[key]}%`}>
              <Spread>
                <AppText variant="label" color={macroColors[key]}>
                  {t(`nutrients.${key}`)}
                </AppText>
                <AppText variant="amount">{`${percents[key]}%`}</AppText>
              </Spread>
            </View>
          ))}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shares: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.lg,
  },
  legend: { flexGrow: 1, gap: space.md },
});
