import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, insetSurface, sizes, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Note from "@/src/components/ui/Note";
import Tappable from "@/src/components/ui/Tappable";
import type { Product, ProductHit } from "@/src/features/foods/readProduct";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useBarcodeLookup } from "@/src/hooks/useBarcodeLookup";
import { t } from "@/src/i18n";
import BusyLine from "./BusyLine";

type Props = { hit: ProductHit; onOpen: (product: Product) => void };

/** A hit whose figures are unread or in doubt, so it shows no calories and has no plus. */
export default function UncheckedRow({ hit, onOpen }: Props): ReactNode {
  const { busy, miss, start } = useBarcodeLookup(onOpen);
  const trouble = miss && t(`lookup.${miss.reason}.title`);
  const note = trouble ?? t(hit.unread ? "packagedFoods.unread" : "packagedFoods.needsCheck");
  useAnnouncement(trouble);
  return (
    <Tappable onPress={() => (hit.unread ? start(hit.code) : onOpen(hit))} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {hit.food.name}
        </AppText>
        {hit.food.brand && (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {hit.food.brand}
          </AppText>
        )}
        {busy ? <BusyLine>{t("lookup.busy")}</BusyLine> : <Note>{note}</Note>}
      </View>
      <View style={styles.caret}>
        <CaretRightIcon size={sizes.iconSmall} weight="bold" color={colors.muted} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...insetSurface,
    flexDirection: "row",
    marginBottom: space.sm,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, paddingLeft: space.lg, paddingVertical: 10 },
  caret: { width: 56, alignItems: "center", justifyContent: "center" },
});
