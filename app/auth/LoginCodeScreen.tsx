import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { fonts } from "@/constants/theme";
import AuthPage from "@/src/components/account/AuthPage";
import FieldError from "@/src/components/form/FieldError";
import TextField from "@/src/components/form/TextField";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { codeForm } from "@/src/features/account/accountForms";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountRequest } from "@/src/hooks/useAccountRequest";
import { useCodeMail } from "@/src/hooks/useCodeMail";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSignIn, type CodePurpose } from "@/src/hooks/useSignIn";
import { t } from "@/src/i18n";
import { loginLimits } from "@/src/records/login";

type Props = StaticScreenProps<{ email: string; purpose: CodePurpose }>;

export default function LoginCodeScreen({ route }: Props): ReactNode {
  const { email, purpose } = route.params;
  const { enterCode, skip } = useSignIn();
  const mail = useCodeMail(email);
  const request = useAccountRequest();
  const form = useModelForm(codeForm);

  function submit(): void {
    void form.handleSubmit(({ code }) => request.send(() => enterCode(email, code, purpose)))();
  }

  function submitWhenComplete(code: string): void {
    form.setValue("code", code);
    if (codeForm.schema.safeParse({ code }).success) submit();
  }

  return (
    <AuthPage
      heading={t("loginCode.heading")}
      lead={t("loginCode.lead", { email, minutes: loginLimits.codeMinutes })}
      action={t("loginCode.action")}
      onAction={submit}
      request={request}
      onSkip={purpose === "confirm" ? () => reportFailure(skip()) : undefined}
    >
      <TextField
        control={form.control}
        name="code"
        label={t("loginCode.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitWhenComplete}
        style={styles.code}
      />
      <FieldError message={mail.message} />
      {mail.secondsLeft > 0 ? (
        <Note>{t("loginCode.sent", { seconds: mail.secondsLeft })}</Note>
      ) : (
        <Button
          kind="secondary"
          label={t(mail.sending ? "loginCode.sending" : "loginCode.resend")}
          busy={mail.sending}
          onPress={mail.resend}
        />
      )}
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 24, letterSpacing: 8, textAlign: "center" },
});
