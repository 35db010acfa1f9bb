import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FormPage from "@/src/components/layout/FormPage";
import TotalsFields from "@/src/components/portion/TotalsFields";
import { totalsForm } from "@/src/features/diary/totalsForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useLogging } from "@/src/hooks/useLogging";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{ slot: MealSlot }>;

export default function QuickAddScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { logTotals } = useLogging();
  const { form, submit } = useScreenForm(
    totalsForm(route.params.slot, useFormats()),
    async (totals) => {
      await logTotals(totals);
      navigation.dispatch(StackActions.popToTop());
    },
  );
  return (
    <FormPage title={t("diary.quickAdd")} onSave={submit}>
      <TotalsFields control={form.control} onSubmit={submit} />
    </FormPage>
  );
}
