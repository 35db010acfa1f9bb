import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { colors, sizes } from "@/constants/theme";
import TextField, { type TextFieldProps } from "@/src/components/form/TextField";
import IconButton from "@/src/components/ui/IconButton";
import { t } from "@/src/i18n";
import { loginLimits } from "@/src/records/login";

type Props<Typed extends FieldValues, Result> = TextFieldProps<Typed, Result> & { isNew: boolean };

export default function PasswordField<Typed extends FieldValues, Result>({
  isNew,
  ...field
}: Props<Typed, Result>): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      placeholder={isNew ? t("signIn.passwordHint", loginLimits.passwordLength) : undefined}
      before={<LockIcon size={sizes.icon} weight="fill" color={colors.muted} />}
      after={
        <IconButton
          kind="quiet"
          icon={shown ? EyeSlashIcon : EyeIcon}
          label={t(shown ? "signIn.hidePassword" : "signIn.showPassword")}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
