import type { ReactNode } from "react";
import EditPage from "@/src/components/layout/EditPage";
import { totalsForm } from "@/src/features/diary/totalsForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { TotalsEntry } from "@/src/records/foodEntry";
import type { EntryFormProps } from "./entryFormProps";
import TotalsFields from "./TotalsFields";

type Props = EntryFormProps<TotalsEntry>;

export default function TotalsEntryForm({ entry, actions, onSave, onDelete }: Props): ReactNode {
  const { form, submit, finish } = useScreenForm(totalsForm(entry, useFormats()), (totals) =>
    onSave({ ...entry, ...totals }),
  );
  return (
    <EditPage
      title={t("entry.title")}
      actions={actions}
      onSave={submit}
      deleteLabel={t("entry.delete")}
      onDelete={() => finish(onDelete)}
    >
      <TotalsFields control={form.control} onSubmit={submit} />
    </EditPage>
  );
}
