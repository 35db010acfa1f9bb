import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import AuthPage from "@/src/components/account/AuthPage";
import PasswordField from "@/src/components/account/PasswordField";
import { newPasswordForm } from "@/src/features/account/accountForms";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useAccountRequest } from "@/src/hooks/useAccountRequest";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSignIn } from "@/src/hooks/useSignIn";
import { t } from "@/src/i18n";

type Props = StaticScreenProps<{ uid: string; passwordRemoved: boolean }>;

export default function NewPasswordScreen({ route }: Props): ReactNode {
  const { uid, passwordRemoved } = route.params;
  const { setPassword, skip } = useSignIn();
  const request = useAccountRequest();
  const form = useModelForm(newPasswordForm);

  function submit(): void {
    void form.handleSubmit(({ password }) => request.send(() => setPassword(uid, password)))();
  }

  return (
    <AuthPage
      heading={t("newPassword.heading")}
      lead={t(passwordRemoved ? "newPassword.removed" : "newPassword.lead")}
      action={t("newPassword.action")}
      onAction={submit}
      request={request}
      onSkip={() => reportFailure(skip())}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t("newPassword.label")}
        isNew
        onSubmitEditing={submit}
      />
    </AuthPage>
  );
}
