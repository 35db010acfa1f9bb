import { BeerBottleIcon } from "phosphor-react-native/src/icons/BeerBottle";
import { PintGlassIcon } from "phosphor-react-native/src/icons/PintGlass";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, insetSurface, sizes, space } from "@/constants/theme";
import Columns from "@/src/components/layout/Columns";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import type { ContainerSizes } from "@/src/features/water/waterForms";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useFormats } from "@/src/hooks/useFormats";
import { useLogWater } from "@/src/hooks/useWater";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import { containerKinds } from "@/src/records/waterEntry";

type Props = { day: Day; containers: ContainerSizes };

const icons = { glass: PintGlassIcon, bottle: BeerBottleIcon };

export default function WaterButtons({ day, containers }: Props): ReactNode {
  const formats = useFormats();
  const logWater = useLogWater(day);
  return (
    <Columns minWidth={112} gap={space.sm}>
      {containerKinds.map((kind) => {
        const Glyph = icons[kind];
        const ml = containers[`${kind}Ml`];
        return (
          <Tappable
            key={kind}
            onPress={() => reportFailure(logWater(kind, ml))}
            style={styles.button}
          >
            <Glyph size={sizes.icon} weight="fill" color={colors.water} />
            <View>
              <AppText variant="label">{t(`water.quickAdd.${kind}`)}</AppText>
              <AppText variant="amountSmall" color="muted">
                {formats.amount(ml, formats.volume)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {
    ...insetSurface,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
});
