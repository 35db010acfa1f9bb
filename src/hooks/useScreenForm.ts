import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { FormModel } from "@/src/features/forms/fields";
import { t } from "@/src/i18n";
import { useLastAction } from "./useLastAction";
import { useModelForm } from "./useModelForm";
import { useRuntime } from "./useRuntime";

export type ScreenForm<Typed extends FieldValues, Result> = {
  form: UseFormReturn<Typed, unknown, Result>;
  /** Checks the fields, then saves. */
  submit: () => void;
  /** Runs another last action, such as deleting, under the same rules as saving. */
  finish: (action: () => Promise<void>) => void;
};

/**
 * A form that fills a screen and ends by leaving it, which `save` does after its write. It saves
 * once however often Save is tapped, keeps what was typed if that fails, and asks before Back
 * discards anything.
 */
export function useScreenForm<Typed extends FieldValues, Result>(
  model: FormModel<Typed, Result>,
  save: (result: Result) => Promise<void>,
): ScreenForm<Typed, Result> {
  const form = useModelForm(model);
  const { isDirty } = useFormState({ control: form.control });
  const { dialogs } = useRuntime().device;
  const navigation = useNavigation();
  const { finish, isFinishing } = useLastAction();

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishing()) return navigation.dispatch(data.action);
    void dialogs
      .confirm({
        title: t("form.discardTitle"),
        message: t("form.discardMessage"),
        confirmLabel: t("form.discard"),
        cancelLabel: t("form.keepEditing"),
      })
      .then((discard) => discard && navigation.dispatch(data.action));
  });

  function submit(): void {
    void form.handleSubmit((result) => finish(() => save(result)))();
  }

  return { form, submit, finish };
}
