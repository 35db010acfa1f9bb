import { useNavigation } from "@react-navigation/native";
import { PintGlassIcon } from "phosphor-react-native/src/icons/PintGlass";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import { useFormats } from "@/src/hooks/useFormats";
import { useContainers } from "@/src/hooks/useWater";
import { t } from "@/src/i18n";

export default function ContainersRow(): ReactNode {
  const navigation = useNavigation();
  const { amount, volume } = useFormats();
  const containers = useContainers();
  if (!containers) return null;
  const subtitle = t("water.containersSummary", {
    glass: amount(containers.glassMl, volume),
    bottle: amount(containers.bottleMl, volume),
  });
  return (
    <LinkRow
      icon={PintGlassIcon}
      title={t("water.containers")}
      subtitle={subtitle}
      onPress={() => navigation.navigate("Containers", { containers })}
    />
  );
}
