import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import { nutrientMeasures } from "@/src/features/numbers/measures";
import { topSources } from "@/src/features/progress/topSources";
import { useFormats } from "@/src/hooks/useFormats";
import type { FoodEntry } from "@/src/records/foodEntry";
import type { NutrientKey } from "@/src/records/nutrients";

type Props = { nutrient: NutrientKey; entries: FoodEntry[] };

export default function TopSources({ nutrient, entries }: Props): ReactNode {
  const formats = useFormats();
  return topSources(entries, nutrient).map(({ id, name, amount }) => (
    <View key={id} style={styles.source}>
      <AppText variant="tiny" color="muted" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="amountSmall" color="muted">
        {formats.amount(amount, nutrientMeasures[nutrient])}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  source: { flexDirection: "row", gap: space.md },
  name: { flex: 1 },
});
