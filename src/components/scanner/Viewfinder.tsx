import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, corners, space } from "@/constants/theme";
import BusyLine from "@/src/components/packagedFoods/BusyLine";
import AppText from "@/src/components/ui/AppText";
import { t } from "@/src/i18n";

type Props = { busy: boolean };

const FOUR_CORNERS =
  "M2 38V14Q2 2 14 2H38 M222 2H246Q258 2 258 14V38 " +
  "M258 122V146Q258 158 246 158H222 M38 158H14Q2 158 2 146V122";

/** What is drawn over the camera's picture. */
export default function Viewfinder({ busy }: Props): ReactNode {
  return (
    <View style={styles.overlay}>
      <Svg width={260} height={160}>
        <Path
          d={FOUR_CORNERS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        {busy ? (
          <BusyLine>{t("lookup.busy")}</BusyLine>
        ) : (
          <AppText variant="small" centered>
            {t("scanner.aim")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.lg,
    pointerEvents: "none",
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.page,
  },
});
