import { useNavigation } from "@react-navigation/native";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import type { ReactNode } from "react";
import EraseRow from "@/src/components/account/EraseRow";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import LinkRow from "@/src/components/ui/LinkRow";
import RowGroup from "@/src/components/ui/RowGroup";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountActions } from "@/src/hooks/useAccount";
import { useSyncReport } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";

export default function OtherDiaryScreen(): ReactNode {
  const navigation = useNavigation();
  const report = useSyncReport();
  const { mergeOtherDiary, eraseOtherDiary } = useAccountActions();

  function close(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page header={<TopBar title={t("otherDiary.title")} />}>
      {report?.session && (
        <>
          <AppText>{t("otherDiary.lead", { email: report.session.email })}</AppText>
          <RowGroup>
            <LinkRow
              icon={CloudArrowUpIcon}
              title={t("otherDiary.merge")}
              subtitle={t("otherDiary.mergeHint")}
              onPress={() => reportFailure(mergeOtherDiary().then(close))}
            />
            <EraseRow
              title={t("otherDiary.erase")}
              hint={t("otherDiary.eraseHint")}
              pendingCount={report.pendingCount}
              erase={() => eraseOtherDiary().then(close)}
            />
          </RowGroup>
        </>
      )}
    </Page>
  );
}
