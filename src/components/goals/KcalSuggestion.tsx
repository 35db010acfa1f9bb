import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import Spread from "@/src/components/layout/Spread";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import type { TypedTargets } from "@/src/features/goals/targetsForm";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { useSuggestedKcal } from "@/src/hooks/useGoals";
import { t } from "@/src/i18n";
import type { Targets } from "@/src/records/goals";

type Props = { form: UseFormReturn<TypedTargets, unknown, Targets> };

export default function KcalSuggestion({ form }: Props): ReactNode {
  const formats = useFormats();
  const suggested = useSuggestedKcal();
  const typed = useWatch({ control: form.control, name: "kcalTarget" });
  if (suggested === undefined || typed === formats.figure(suggested)) return null;
  return (
    <Spread>
      <Note>{t("goals.suggested", { target: formats.amount(suggested, measures.kcal) })}</Note>
      <Button
        kind="quiet"
        label={t("goals.useSuggestion")}
        onPress={() =>
          form.setValue("kcalTarget", formats.figure(suggested), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Spread>
  );
}
