import type { ReactNode } from "react";
import FormPage from "@/src/components/layout/FormPage";
import { portionForm, type PortionChoice } from "@/src/features/diary/portionForm";
import type { FoodOffer } from "@/src/features/foods/foodOffer";
import { useFormats } from "@/src/hooks/useFormats";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { MealSlot } from "@/src/records/foodEntry";
import MealField from "./MealField";
import PortionFields from "./PortionFields";

type Props = {
  offer: FoodOffer;
  slot: MealSlot;
  actions: ReactNode;
  onSave: (choice: PortionChoice) => Promise<void>;
};

export default function NewPortionForm({ offer, slot, actions, onSave }: Props): ReactNode {
  const { food, quantity } = offer;
  const { form, submit } = useScreenForm(
    portionForm(food, { ...quantity, ...slot }, useFormats()),
    onSave,
  );
  return (
    <FormPage title={t("portion.title")} actions={actions} onSave={submit}>
      <PortionFields food={food} form={form} onSubmit={submit}>
        <MealField control={form.control} name="meal" />
      </PortionFields>
    </FormPage>
  );
}
