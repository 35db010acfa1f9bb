import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Columns from "@/src/components/layout/Columns";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Ring from "@/src/components/ui/Ring";
import Tappable from "@/src/components/ui/Tappable";
import type { DayPlan } from "@/src/features/goals/dayPlan";
import { fillOf } from "@/src/features/numbers/arithmetic";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import { macroKeys, type Nutrients } from "@/src/records/nutrients";
import BalanceFigure from "./BalanceFigure";
import MacroBar from "./MacroBar";

type Props = { plan: DayPlan; eaten: Nutrients; onPress: () => void };

export default function CalorieCard({ plan, eaten, onPress }: Props): ReactNode {
  const { figure } = useFormats();
  const { goals, burnedKcal, budgetKcal } = plan;
  const difference = figure(Math.abs(budgetKcal - eaten.kcal));
  const side = t(eaten.kcal > budgetKcal ? "diary.over" : "diary.remaining");
  const summary = t("diary.summary", {
    balance: `${difference} ${side}`,
    target: goals.kcalTarget,
    eaten: eaten.kcal,
  });

  return (
    <Tappable aria-label={summary} onPress={onPress}>
      <Card>
        <View style={styles.balance}>
          <View style={styles.figures}>
            <BalanceFigure term="target" kcal={goals.kcalTarget} />
            <BalanceFigure term="eaten" kcal={eaten.kcal} />
            {burnedKcal > 0 && (
              <BalanceFigure
                term={goals.addBurnedKcal ? "burned" : "burnedNotCounted"}
                kcal={burnedKcal}
              />
            )}
          </View>
          <Ring
            size={140}
            thickness={12}
            arcs={[{ share: fillOf(eaten.kcal, budgetKcal), color: "accent" }]}
          >
            <AppText
              variant={difference.length > 4 ? "title" : "hero"}
              maxFontSizeMultiplier={1.15}
            >
              {difference}
            </AppText>
            <AppText variant="tiny" color="muted" maxFontSizeMultiplier={1.4} style={styles.side}>
              {side}
            </AppText>
          </Ring>
        </View>
        <Columns minWidth={72}>
          {macroKeys.map((key) => (
            <MacroBar key={key} macro={key} grams={eaten[key]} target={goals[key]} />
          ))}
        </Columns>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  figures: { flexGrow: 1, gap: space.sm },
  side: { marginTop: -space.sm },
});
