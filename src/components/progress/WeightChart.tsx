import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { weightRange } from "@/src/features/progress/axes";
import type { ProgressDay } from "@/src/features/progress/progressDays";
import { describeTrend } from "@/src/features/progress/summaries";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import ChartCard from "./ChartCard";
import { usePlot } from "./usePlot";
import WeightLines from "./WeightLines";

type Props = {
  days: ProgressDay[];
  onOpen: (day: ProgressDay) => void;
  onAdd: () => void;
  onOpenHistory: () => void;
};

const isWeighed = (day: ProgressDay): boolean => day.weightKg !== undefined;

export default function WeightChart({ days, onOpen, onAdd, onOpenHistory }: Props): ReactNode {
  const formats = useFormats();
  const plot = usePlot(days.length, weightRange(days, formats.weight));
  const count = days.filter(isWeighed).length;
  const trend = describeTrend(days, formats);
  const amountOf = (kg: number | undefined): string | undefined =>
    kg === undefined ? undefined : formats.amount(kg, formats.weight);

  return (
    <ChartCard
      title={t("weight.weight")}
      summary={`${t("progress.weighIns", { count })} ${trend}`}
      days={days}
      plot={plot}
      isLogged={isWeighed}
      readingsOf={({ weightKg, trendKg }) => [
        { name: t("progress.weighIn"), color: "text", mark: "dot", amount: amountOf(weightKg) },
        { name: t("progress.trend"), color: "accent", mark: "line", amount: amountOf(trendKg) },
      ]}
      onOpen={onOpen}
      footer={
        <>
          {count > 0 && <Note>{trend}</Note>}
          <View style={styles.buttons}>
            <Button label={t("weight.add")} onPress={onAdd} style={styles.button} />
            <Button
              kind="secondary"
              label={t("weight.history")}
              onPress={onOpenHistory}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <WeightLines days={days} plot={plot} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
