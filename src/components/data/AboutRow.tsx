import { useNavigation } from "@react-navigation/native";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import { appVersion } from "@/src/config/app";
import { t } from "@/src/i18n";

export default function AboutRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={ShieldCheckIcon}
      title={t("about.title")}
      subtitle={t("about.version", { version: appVersion })}
      onPress={() => navigation.navigate("About")}
    />
  );
}
