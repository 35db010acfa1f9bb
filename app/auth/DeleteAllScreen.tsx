import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import CloudRemains from "@/src/components/account/CloudRemains";
import FieldError from "@/src/components/form/FieldError";
import TextField from "@/src/components/form/TextField";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { deletionForm } from "@/src/features/account/accountForms";
import { useAccountActions } from "@/src/hooks/useAccount";
import { useAccountRequest } from "@/src/hooks/useAccountRequest";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSyncReport } from "@/src/hooks/useSync";
import { useClearedToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";

export default function DeleteAllScreen(): ReactNode {
  const report = useSyncReport();
  const { deleteAllData } = useAccountActions();
  const { send, busy, problem, message } = useAccountRequest();
  const form = useModelForm(deletionForm);
  useClearedToast();
  const email = report?.session?.email;
  const cloudRemains = problem !== undefined && problem !== "storage";

  const submit = form.handleSubmit(() => {
    Keyboard.dismiss();
    send(deleteAllData);
  });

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
      {cloudRemains ? (
        <CloudRemains cause={message} lostEmail={problem === "sessionLost" ? email : undefined} />
      ) : (
        <>
          <Card>
            <AppText>{t("deleteAll.phone")}</AppText>
            {email ? <AppText>{t("deleteAll.cloud", { email })}</AppText> : null}
            {report?.userId && !email ? <AppText>{t("deleteAll.signedOut")}</AppText> : null}
            <Note>{t("deleteAll.final")}</Note>
          </Card>
          <TextField
            control={form.control}
            name="word"
            label={t("deleteAll.label", { word: t("deleteAll.word") })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FieldError message={message} />
        </>
      )}
    </Page>
  );
}
