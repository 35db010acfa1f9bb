import type { ReactNode } from "react";
import FormPage from "@/src/components/layout/FormPage";
import ProviderCredit from "@/src/components/packagedFoods/ProviderCredit";
import Note from "@/src/components/ui/Note";
import { portionForm, type PortionChoice } from "@/src/features/diary/portionForm";
import { useFormats } from "@/src/hooks/useFormats";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { FoodDraft } from "@/src/records/food";
import CountAsWaterField from "./CountAsWaterField";
import MealField from "./MealField";
import PortionFields from "./PortionFields";

type Props = {
  food: FoodDraft;
  start: PortionChoice;
  asIngredient?: boolean;
  actions: ReactNode;
  onSave: (choice: PortionChoice) => Promise<void>;
};

export default function NewPortionForm({
  food,
  start,
  asIngredient,
  actions,
  onSave,
}: Props): ReactNode {
  const { form, submit } = useScreenForm(portionForm(food, start, useFormats()), onSave);
  return (
    <FormPage
      title={t(asIngredient ? "recipe.ingredient" : "portion.title")}
      actions={actions}
      onSave={submit}
    >
      <PortionFields food={food} form={form} onSubmit={submit}>
        {!asIngredient && <MealField control={form.control} name="meal" />}
        {!asIngredient && food.baseUnit === "ml" && <CountAsWaterField control={form.control} />}
      </PortionFields>
      {food.description && <Note>{t("portion.usda", { description: food.description })}</Note>}
      {food.source === "database" && food.externalCode && <ProviderCredit />}
    </FormPage>
  );
}
