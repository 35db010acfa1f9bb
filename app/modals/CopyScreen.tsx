import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import DateField from "@/src/components/form/DateField";
import FormPage from "@/src/components/layout/FormPage";
import MealField from "@/src/components/portion/MealField";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import { copyForm } from "@/src/features/diary/copyForm";
import { listNames } from "@/src/features/diary/entries";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { measures } from "@/src/features/numbers/measures";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useLogging } from "@/src/hooks/useLogging";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { FoodEntry, MealSlot } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{
  what: "entry" | "meal" | "day";
  from: MealSlot;
  entries: FoodEntry[];
}>;

export default function CopyScreen({ route }: Props): ReactNode {
  const { what, from, entries } = route.params;
  const navigation = useNavigation();
  const formats = useFormats();
  const { copy } = useLogging();
  const { form, submit } = useScreenForm(copyForm(from, useToday()), async ({ date, meal }) => {
    await copy(entries, what === "day" ? { date } : { date, meal });
    navigation.dispatch(StackActions.popToTop());
  });
  return (
    <FormPage title={t(`copy.${what}`)} saveLabel={t("copy.confirm")} onSave={submit}>
      <Card>
        <AppText variant="heading" color="accent">
          {formats.amount(totalNutrients(entries).kcal, measures.kcal)}
        </AppText>
        <AppText numberOfLines={4}>{listNames(entries)}</AppText>
      </Card>
      <DateField control={form.control} name="date" />
      {what !== "day" && <MealField control={form.control} name="meal" />}
    </FormPage>
  );
}
