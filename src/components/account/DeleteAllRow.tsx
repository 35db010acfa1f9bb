import { useNavigation } from "@react-navigation/native";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import { t } from "@/src/i18n";

export default function DeleteAllRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      danger
      icon={TrashIcon}
      title={t("deleteAll.title")}
      onPress={() => navigation.navigate("DeleteAll")}
    />
  );
}
