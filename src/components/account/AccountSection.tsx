import { useNavigation } from "@react-navigation/native";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import RowContent from "@/src/components/ui/RowContent";
import RowGroup from "@/src/components/ui/RowGroup";
import Tappable from "@/src/components/ui/Tappable";
import { useHasAccounts } from "@/src/hooks/useAccount";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useSync, useSyncReport } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";
import { describeSync } from "./describeSync";
import PausedSyncRow from "./PausedSyncRow";

export default function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const hasAccounts = useHasAccounts();
  const sync = useSync();
  const report = useSyncReport();
  const today = useToday();
  const formats = useFormats();
  if (!hasAccounts || !report) return null;

  if (!report.session) {
    return (
      <RowGroup caption={t("account.title")}>
        <LinkRow
          icon={CloudIcon}
          title={t("signIn.existing.action")}
          subtitle={t("account.optional")}
          onPress={() => navigation.navigate("SignIn")}
        />
      </RowGroup>
    );
  }

  const { email, confirmed } = report.session;
  return (
    <RowGroup caption={t("account.title")}>
      <RowContent icon={CloudIcon} title={email} subtitle={describeSync(report, today, formats)} />
      {report.pausedBy ? (
        <PausedSyncRow cause={report.pausedBy} email={email} />
      ) : (
        <Tappable disabled={report.running} onPress={() => void sync.run()}>
          <RowContent icon={ArrowsClockwiseIcon} title={t("sync.now")} />
        </Tappable>
      )}
      {!confirmed && !report.pausedBy && (
        <LinkRow
          icon={EnvelopeSimpleIcon}
          title={t("account.confirm")}
          subtitle={t("account.confirmHint")}
          onPress={() => navigation.navigate("LoginCode", { email, purpose: "confirm" })}
        />
      )}
      <LinkRow
        icon={SignOutIcon}
        title={t("signOut.title")}
        onPress={() => navigation.navigate("SignOut")}
      />
    </RowGroup>
  );
}
