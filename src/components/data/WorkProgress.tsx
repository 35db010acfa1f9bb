import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import ProgressBar from "@/src/components/ui/ProgressBar";
import type { FileWork } from "@/src/hooks/useFileIntake";
import { t } from "@/src/i18n";

type Props = { work: FileWork };

export default function WorkProgress({ work: { step, share } }: Props): ReactNode {
  const label = t(`file.${step}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.progress}
    >
      <Spread>
        <AppText variant="label">{label}</AppText>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </Spread>
      <ProgressBar value={share} target={1} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.control, justifyContent: "center", gap: space.sm },
});
