import { FlameIcon } from "phosphor-react-native/src/icons/Flame";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = { term: keyof typeof looks; kcal: number };

const looks = {
  target: { Glyph: TargetIcon, color: "accent" },
  eaten: { Glyph: ForkKnifeIcon, color: "text" },
  burned: { Glyph: FlameIcon, color: "text" },
  burnedNotCounted: { Glyph: FlameIcon, color: "muted" },
} as const;

export default function BalanceFigure({ term, kcal }: Props): ReactNode {
  const formats = useFormats();
  const { Glyph, color } = looks[term];
  return (
    <View>
      <View style={styles.name}>
        <Glyph size={sizes.iconSmall} weight="fill" color={colors[color]} />
        <AppText variant="caption" color="muted">
          {t(`diary.${term}`)}
        </AppText>
      </View>
      <AppText variant="heading" color={color}>
        {formats.amount(kcal, measures.kcal)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 2 },
});
