import { useNavigation } from "@react-navigation/native";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountActions, useConfirmErase } from "@/src/hooks/useAccount";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { t } from "@/src/i18n";

type Props = {
  cause: string | undefined;
  /** The account to sign in to again, if its session was lost. */
  lostEmail: string | undefined;
};

/** What is left to do when the server has not deleted the account. */
export default function CloudRemains({ cause, lostEmail }: Props): ReactNode {
  const navigation = useNavigation();
  const confirmErase = useConfirmErase();
  const { erasePhone } = useAccountActions();
  useAnnouncement(t("deleteAll.cloudRemains"));

  async function erasePhoneOnly(): Promise<void> {
    if (await confirmErase(t("deleteAll.phoneOnlyHint"))) await erasePhone();
  }

  return (
    <EmptyState
      icon={CloudSlashIcon}
      title={t("deleteAll.cloudRemains")}
      message={t("deleteAll.untouched", { cause })}
    >
      {lostEmail ? (
        <Button
          label={t("account.signInAgain")}
          onPress={() => navigation.navigate("SignIn", { email: lostEmail })}
        />
      ) : null}
      <Button
        kind="secondary"
        label={t("deleteAll.phoneOnly")}
        onPress={() => reportFailure(erasePhoneOnly())}
      />
    </EmptyState>
  );
}
