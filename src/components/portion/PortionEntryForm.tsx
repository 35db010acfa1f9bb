import type { ReactNode } from "react";
import DateField from "@/src/components/form/DateField";
import EditPage from "@/src/components/layout/EditPage";
import { measureOut } from "@/src/features/diary/entries";
import { portionForm } from "@/src/features/diary/portionForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { PortionEntry } from "@/src/records/foodEntry";
import CountAsWaterField from "./CountAsWaterField";
import type { EntryFormProps } from "./entryFormProps";
import MealField from "./MealField";
import PortionFields from "./PortionFields";

type Props = EntryFormProps<PortionEntry>;

export default function PortionEntryForm({ entry, actions, onSave, onDelete }: Props): ReactNode {
  const food = entry.foodSnapshot;
  const { form, submit, finish } = useScreenForm(portionForm(food, entry, useFormats()), (choice) =>
    onSave({
      ...entry,
      ...choice,
      ...measureOut(entry.foodId, food, choice),
      countsAsWater: choice.countsAsWater || undefined,
    }),
  );
  return (
    <EditPage
      title={t("entry.title")}
      actions={actions}
      onSave={submit}
      deleteLabel={t("entry.delete")}
      onDelete={() => finish(onDelete)}
    >
      <PortionFields food={food} form={form} onSubmit={submit}>
        <MealField control={form.control} name="meal" />
        <DateField control={form.control} name="date" />
        {food.baseUnit === "ml" && <CountAsWaterField control={form.control} />}
      </PortionFields>
    </EditPage>
  );
}
