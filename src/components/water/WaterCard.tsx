import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import ProgressBar from "@/src/components/ui/ProgressBar";
import Tappable from "@/src/components/ui/Tappable";
import type { ContainerSizes } from "@/src/features/water/waterForms";
import {
  formatWaterProgress,
  waterPercent,
  type WaterProgress,
} from "@/src/features/water/waterProgress";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import WaterButtons from "./WaterButtons";

type Props = { day: Day; water: WaterProgress; containers: ContainerSizes; onOpen: () => void };

export default function WaterCard({ day, water, containers, onOpen }: Props): ReactNode {
  const formats = useFormats();
  const progress = t("water.progress", {
    amounts: formatWaterProgress(water, formats),
    percent: waterPercent(water),
  });
  return (
    <Card style={styles.card}>
      <Tappable aria-label={t("water.open", { progress })} onPress={onOpen} style={styles.summary}>
        <Spread>
          <AppText variant="heading">{t("water.title")}</AppText>
          <AppText variant="amount" color="water">
            {progress}
          </AppText>
        </Spread>
        <ProgressBar value={water.drunkMl} target={water.goalMl} color="water" />
      </Tappable>
      <WaterButtons day={day} containers={containers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  summary: { gap: space.xs },
});
