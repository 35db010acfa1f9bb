import { useNavigation } from "@react-navigation/native";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { useEffect, type ReactNode } from "react";
import EraseRow from "@/src/components/account/EraseRow";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import LinkRow from "@/src/components/ui/LinkRow";
import Note from "@/src/components/ui/Note";
import RowGroup from "@/src/components/ui/RowGroup";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountActions } from "@/src/hooks/useAccount";
import { useSync, useSyncReport } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";

export default function SignOutScreen(): ReactNode {
  const navigation = useNavigation();
  const sync = useSync();
  const report = useSyncReport();
  const { signOutAndKeep, erasePhone } = useAccountActions();

  useEffect(() => void sync.run(), [sync]);

  async function keep(): Promise<void> {
    await signOutAndKeep();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page header={<TopBar title={t("signOut.title")} />}>
      <AppText>{t("signOut.lead")}</AppText>
      {report && (
        <RowGroup>
          <LinkRow
            icon={DeviceMobileIcon}
            title={t("signOut.keep")}
            subtitle={t("signOut.keepHint")}
            onPress={() => reportFailure(keep())}
          />
          <EraseRow
            title={t("signOut.erase")}
            hint={t(report.status === "idle" ? "signOut.allSynced" : "signOut.unchecked")}
            pendingCount={report.pendingCount}
            erase={erasePhone}
          />
        </RowGroup>
      )}
      {report?.running && <Note>{t("signOut.syncing")}</Note>}
    </Page>
  );
}
