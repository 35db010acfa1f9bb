import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { macroColors, space } from "@/constants/theme";
import SliderField from "@/src/components/form/SliderField";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import { figureOr } from "@/src/features/forms/readFigure";
import { macroGrams, perMacro } from "@/src/features/goals/macros";
import { kcalTargetRule, percentRule, type TypedTargets } from "@/src/features/goals/targetsForm";
import { sum } from "@/src/features/numbers/arithmetic";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { Targets } from "@/src/records/goals";
import { macroKeys } from "@/src/records/nutrients";

type Props = { control: Control<TypedTargets, unknown, Targets> };

export default function MacroSplit({ control }: Props): ReactNode {
  const formats = useFormats();
  const [typedKcal, typedPercents] = useWatch({ control, name: ["kcalTarget", "percents"] });
  const percents = perMacro((key) => figureOr(0, typedPercents[key], percentRule, formats));
  const grams = macroGrams(figureOr(0, typedKcal, kcalTargetRule, formats), percents);
  const total = sum(Object.values(percents));
  return (
    <Card style={styles.card}>
      <Spread>
        <AppText role="heading" variant="heading">
          {t("goals.macros")}
        </AppText>
        <AppText variant="amount" color={total === 100 ? "muted" : "danger"}>
          {t("goals.total", { total })}
        </AppText>
      </Spread>
      {macroKeys.map((key) => (
        <SliderField
          key={key}
          control={control}
          name={`percents.${key}`}
          checkedWith="percents"
          label={t(`nutrients.${key}`)}
          hint={formats.amount(grams[key], measures.g)}
          rule={percentRule}
          step={1}
          color={macroColors[key]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
