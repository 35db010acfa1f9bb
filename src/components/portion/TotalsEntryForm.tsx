import type { ReactNode } from "react";
import DateField from "@/src/components/form/DateField";
import EditPage from "@/src/components/layout/EditPage";
import { totalsForm } from "@/src/features/diary/totalsForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { TotalsEntry } from "@/src/records/foodEntry";
import TotalsFields from "./TotalsFields";

type Props = {
  entry: TotalsEntry;
  onSave: (entry: TotalsEntry) => Promise<void>;
  onDelete: () => Promise<void>;
};

export default function TotalsEntryForm({ entry, onSave, onDelete }: Props): ReactNode {
  const { form, submit, finish } = useScreenForm(totalsForm(entry, useFormats()), (totals) =>
    onSave({ ...entry, ...totals }),
  );
  return (
    <EditPage
      title={t("entry.title")}
      onSave={submit}
      deleteLabel={t("entry.delete")}
      onDelete={() => finish(onDelete)}
    >
      <TotalsFields control={form.control} onSubmit={submit} />
      <DateField control={form.control} name="date" />
    </EditPage>
  );
}
