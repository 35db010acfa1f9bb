import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { macroColors, space, type ColorName } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Note from "@/src/components/ui/Note";
import ProgressBar from "@/src/components/ui/ProgressBar";
import { countLacking, totalNutrients } from "@/src/features/diary/nutrients";
import { nutrientMeasures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { FoodEntry } from "@/src/records/foodEntry";
import type { NutrientKey } from "@/src/records/nutrients";
import TopSources from "./TopSources";

type Props = { nutrient: NutrientKey; entries: FoodEntry[]; target: number };

const barColors: Partial<Record<NutrientKey, ColorName>> = { kcal: "accent", ...macroColors };

export default function NutrientRow({ nutrient, entries, target }: Props): ReactNode {
  const formats = useFormats();
  const measure = nutrientMeasures[nutrient];
  const total = totalNutrients(entries)[nutrient];
  const lacking = countLacking(entries, nutrient);
  return (
    <View accessible style={styles.row}>
      <Spread>
        <AppText variant="strong">{t(`nutrients.${nutrient}`)}</AppText>
        <AppText variant="amount">
          {t("diary.ofTarget", {
            value: formats.figure(total, measure) || "–",
            target: formats.amount(target, measure),
          })}
        </AppText>
      </Spread>
      <ProgressBar value={total ?? 0} target={target} color={barColors[nutrient] ?? "muted"} />
      <TopSources nutrient={nutrient} entries={entries} />
      {lacking > 0 && <Note>{t("breakdown.lacking", { count: lacking })}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
