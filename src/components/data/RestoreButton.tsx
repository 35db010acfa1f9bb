import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import { t } from "@/src/i18n";

export default function RestoreButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      label={t("restore.title")}
      onPress={() => navigation.navigate("WelcomeRestore")}
    />
  );
}
