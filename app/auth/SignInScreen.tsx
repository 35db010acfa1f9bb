import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import AuthPage from "@/src/components/account/AuthPage";
import PasswordField from "@/src/components/account/PasswordField";
import TextField from "@/src/components/form/TextField";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { credentialsForm, type SignInMode } from "@/src/features/account/accountForms";
import { useAccountRequest } from "@/src/hooks/useAccountRequest";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useSignIn, type CodePurpose } from "@/src/hooks/useSignIn";
import { t } from "@/src/i18n";
import { emailSchema } from "@/src/records/login";

type Props = StaticScreenProps<{ email: string } | undefined>;

export default function SignInScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { signIn, signUp } = useSignIn();
  const request = useAccountRequest();
  const [mode, setMode] = useState<SignInMode>("existing");
  const form = useModelForm(credentialsForm(mode, route.params?.email ?? ""));
  const isNew = mode === "new";

  function submit(): void {
    void form.handleSubmit((typed) =>
      request.send(() => (isNew ? signUp(typed) : signIn(typed))),
    )();
  }

  function switchMode(): void {
    setMode(isNew ? "existing" : "new");
    form.clearErrors();
    request.forgetProblem();
  }

  async function askForCode(purpose: CodePurpose): Promise<void> {
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues("email"));
    navigation.navigate("LoginCode", { email, purpose });
  }

  return (
    <AuthPage
      heading={t(`signIn.${mode}.heading`)}
      lead={t(`signIn.${mode}.lead`)}
      action={t(`signIn.${mode}.action`)}
      onAction={submit}
      request={request}
    >
      <TextField
        control={form.control}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
        before={<AtIcon size={sizes.icon} weight="bold" color={colors.muted} />}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("signIn.password")}
        isNew={isNew}
        onSubmitEditing={submit}
      />
      {!isNew && (
        <View>
          <Button
            kind="quiet"
            label={t("signIn.forgot")}
            onPress={() => void askForCode("newPassword")}
            style={styles.forgot}
          />
          <Button
            kind="secondary"
            label={t("signIn.withCode")}
            onPress={() => void askForCode("signIn")}
          />
        </View>
      )}
      <View style={styles.switch}>
        <Note>{t(`signIn.${mode}.switchPrompt`)}</Note>
        <Button kind="quiet" label={t(`signIn.${mode}.switchAction`)} onPress={switchMode} />
      </View>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: "flex-end", marginTop: -space.sm, marginBottom: space.sm },
  switch: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
});
