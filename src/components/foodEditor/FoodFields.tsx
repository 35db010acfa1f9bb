import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import TextField from "@/src/components/form/TextField";
import Columns from "@/src/components/layout/Columns";
import SectionTitle from "@/src/components/ui/SectionTitle";
import type { FoodDetails, TypedFood } from "@/src/features/foods/foodForm";
import type { PartialFood } from "@/src/features/foods/readProduct";
import { t } from "@/src/i18n";
import LabelFields from "./LabelFields";
import PortionRows from "./PortionRows";

type Props = { form: UseFormReturn<TypedFood, unknown, FoodDetails>; start: PartialFood };

export default function FoodFields({ form, start }: Props): ReactNode {
  const { control } = form;
  const unit = useWatch({ control, name: "baseUnit" });
  const optional = t("form.optional");
  return (
    <>
      <TextField control={control} name="name" label={t("foodEditor.name")} />
      <Columns minWidth={165}>
        <TextField
          control={control}
          name="brand"
          label={t("foodEditor.brand")}
          placeholder={optional}
        />
        <TextField
          control={control}
          name="externalCode"
          label={t("barcode.label")}
          placeholder={optional}
          inputMode="numeric"
        />
      </Columns>
      <LabelFields form={form} start={start} unit={unit} />
      <SectionTitle>{t("foodEditor.portions")}</SectionTitle>
      <PortionRows control={control} unit={unit} />
    </>
  );
}
