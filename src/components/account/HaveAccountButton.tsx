import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountActions, useHasAccounts } from "@/src/hooks/useAccount";
import { useSync, useSyncReport } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";
import { describeActivity } from "./describeSync";

/** Once signed in, it says why the diary has not opened yet. */
export default function HaveAccountButton(): ReactNode {
  const navigation = useNavigation();
  const hasAccounts = useHasAccounts();
  const sync = useSync();
  const report = useSyncReport();
  const { erasePhone } = useAccountActions();
  if (!hasAccounts || !report) return null;

  if (!report.session) {
    const openSignIn = (): void => navigation.navigate("SignIn");
    return <Button kind="quiet" label={t("account.haveOne")} onPress={openSignIn} />;
  }
  return (
    <>
      <View style={styles.line}>
        <AppText variant="small" color="muted" centered>
          {describeActivity(report) ?? t("account.noDiaryYet", { email: report.session.email })}
        </AppText>
      </View>
      {report.status === "error" && (
        <Button kind="quiet" label={t("actions.retry")} onPress={() => void sync.run()} />
      )}
      <Button kind="quiet" label={t("signOut.title")} onPress={() => reportFailure(erasePhone())} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { width: "100%", paddingVertical: space.xs },
});
