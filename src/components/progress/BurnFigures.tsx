import type { ReactNode } from "react";
import { View } from "react-native";
import Columns from "@/src/components/layout/Columns";
import AppText from "@/src/components/ui/AppText";
import { measures } from "@/src/features/numbers/measures";
import type { MeasuredBurn } from "@/src/features/progress/measuredBurn";
import { describeChange } from "@/src/features/weight/describeChange";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = { burn: MeasuredBurn };

export default function BurnFigures({ burn }: Props): ReactNode {
  const formats = useFormats();
  const fineWeight = { ...formats.weight, shownDecimals: 2 };
  const grounds = [
    { name: t("burn.intake"), amount: formats.amount(burn.intakeKcal, measures.kcal) },
    {
      name: t("burn.weeklyChange"),
      amount: describeChange(0, burn.kgPerWeek, formats, fineWeight),
    },
  ];
  return (
    <>
      <View accessible>
        <AppText variant="hero" color="accent">
          {t("burn.range", {
            low: formats.figure(burn.kcal - burn.marginKcal),
            high: formats.figure(burn.kcal + burn.marginKcal),
          })}
        </AppText>
        <AppText variant="small">{t("burn.perDay", { kcal: formats.figure(burn.kcal) })}</AppText>
      </View>
      <Columns minWidth={100}>
        {grounds.map(({ name, amount }) => (
          <View key={name} accessible>
            <AppText variant="tiny" color="muted">
              {name}
            </AppText>
            <AppText variant="heading">{amount}</AppText>
          </View>
        ))}
      </Columns>
    </>
  );
}
