import { z } from "zod";
import { refuse, type FormModel } from "@/src/features/forms/fields";
import { t } from "@/src/i18n";
import { emailSchema, loginCodeSchema, loginLimits } from "@/src/records/login";

export type SignInMode = "existing" | "new";
export type Credentials = { email: string; password: string };

/** These forms hand on the texts that were typed, tidied. */
type TextForm<Field extends string> = FormModel<Record<Field, string>, Record<Field, string>>;

const { min, max } = loginLimits.passwordLength;

const newPasswordField = z
  .string()
  .min(min, t("signIn.shortPassword", { min }))
  .max(max, t("form.tooLong", { max }));

/** A rule that the server applies too, with one message for any breach of it. */
function sharedField(rule: z.ZodType<string>, message: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text, context) => rule.safeParse(text).data ?? refuse(context, message));
}

export function credentialsForm(mode: SignInMode, email: string): TextForm<keyof Credentials> {
  return {
    schema: z.object({
      email: sharedField(emailSchema, t("signIn.badEmail")),
      password: mode === "new" ? newPasswordField : z.string().min(1, t("signIn.noPassword")),
    }),
    initial: { email, password: "" },
  };
}

export const codeForm: TextForm<"code"> = {
  schema: z.object({
    code: z
      .string()
      .transform((pasted) => pasted.replace(/\D/g, ""))
      .pipe(sharedField(loginCodeSchema, t("loginCode.badCode"))),
  }),
  initial: { code: "" },
};

export const newPasswordForm: TextForm<"password"> = {
  schema: z.object({ password: newPasswordField }),
  initial: { password: "" },
};

const word = t("deleteAll.word");

export const deletionForm: TextForm<"word"> = {
  schema: z.object({
    word: z
      .string()
      .refine((typed) => typed.trim().toUpperCase() === word, t("deleteAll.mismatch", { word })),
  }),
  initial: { word: "" },
};
