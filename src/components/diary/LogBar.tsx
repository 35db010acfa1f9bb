import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, insetSurface, space, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { t } from "@/src/i18n";

type Props = { onSearch: () => void; onScan: () => void; onQuickAdd: () => void };

export default function LogBar({ onSearch, onScan, onQuickAdd }: Props): ReactNode {
  // With larger text, the three fit on one line only without their icons.
  const showsIcons = useWindowDimensions().fontScale <= 1;
  const ways = [
    { label: t("diary.search"), Glyph: MagnifyingGlassIcon, onPress: onSearch, main: true },
    { label: t("diary.scan"), Glyph: BarcodeIcon, onPress: onScan },
    { label: t("diary.quickAdd"), Glyph: LightningIcon, onPress: onQuickAdd },
  ];
  return (
    <View style={styles.bar}>
      {ways.map(({ label, Glyph, onPress, main }) => (
        <Tappable key={label} onPress={onPress} style={[styles.way, main && styles.main]}>
          {showsIcons && (
            <Glyph size={18} weight="bold" color={main ? colors.onAccent : colors.accent} />
          )}
          <AppText
            variant="label"
            color={main ? "onAccent" : "text"}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          >
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  way: {
    ...insetSurface,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.xs,
  },
  main: { backgroundColor: colors.accent, borderColor: colors.accent },
});
