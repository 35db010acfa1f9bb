import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import FieldError from "@/src/components/form/FieldError";
import TextField from "@/src/components/form/TextField";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { deletionForm } from "@/src/features/account/accountForms";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountActions, useConfirmErase } from "@/src/hooks/useAccount";
import { useAccountRequest } from "@/src/hooks/useAccountRequest";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSyncReport } from "@/src/hooks/useSync";
import { useClearedToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";

export default function DeleteAllScreen(): ReactNode {
  const report = useSyncReport();
  const { deleteAllData, erasePhone } = useAccountActions();
  const confirmErase = useConfirmErase();
  const { send, busy, problem, message } = useAccountRequest();
  const form = useModelForm(deletionForm);
  useClearedToast();
  const cloudRemains = problem !== undefined && problem !== "storage";

  const submit = form.handleSubmit(() => {
    Keyboard.dismiss();
    send(deleteAllData);
  });

  async function erasePhoneOnly(): Promise<void> {
    if (await confirmErase(t("deleteAll.phoneOnlyHint"))) await erasePhone();
  }

  return (
    <Page
      header={<TopBar title={t("deleteAll.title")} />}
      footer={
        <Button
          kind="danger"
          label={t("deleteAll.action")}
          busy={busy}
          onPress={() => void submit()}
        />
      }
    >
      <FieldError message={cloudRemains ? `${t("deleteAll.cloudRemains")} ${message}` : message} />
      {cloudRemains && (
        <Button
          kind="secondary"
          label={t("deleteAll.phoneOnly")}
          onPress={() => reportFailure(erasePhoneOnly())}
        />
      )}
      <AppText>{t("deleteAll.phone")}</AppText>
      {report?.session && (
        <AppText>{t("deleteAll.cloud", { email: report.session.email })}</AppText>
      )}
      {report?.userId && !report.session && <AppText>{t("deleteAll.signedOut")}</AppText>}
      <Note>{t("deleteAll.final")}</Note>
      <TextField
        control={form.control}
        name="word"
        label={t("deleteAll.label", { word: t("deleteAll.word") })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Page>
  );
}
