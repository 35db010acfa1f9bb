import { useNavigation } from "@react-navigation/native";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import type { SyncPause } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";

type Props = { cause: SyncPause; email: string };

/** Leads to what the person has to do before sync can go on. */
export default function PausedSyncRow({ cause, email }: Props): ReactNode {
  const navigation = useNavigation();
  return cause === "otherDiary" ? (
    <LinkRow
      icon={CloudSlashIcon}
      title={t("otherDiary.title")}
      subtitle={t("otherDiary.hint")}
      onPress={() => navigation.navigate("OtherDiary")}
    />
  ) : (
    <LinkRow
      icon={CloudSlashIcon}
      title={t("account.signInAgain")}
      subtitle={t("account.signInAgainHint")}
      onPress={() => navigation.navigate("SignIn", { email })}
    />
  );
}
