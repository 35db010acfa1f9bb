import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import ChoiceField from "@/src/components/form/ChoiceField";
import type { Person } from "@/src/features/goals/suggestTargets";
import type { TypedPerson } from "@/src/features/profile/personForm";
import { t } from "@/src/i18n";
import { activityLevels, goalTypes } from "@/src/records/profile";

type Props = { control: Control<TypedPerson, unknown, Person> };

export default function HabitFields({ control }: Props): ReactNode {
  return (
    <>
      <ChoiceField
        control={control}
        name="goalType"
        label={t("profile.goal")}
        options={goalTypes}
        nameOf={(goal) => t(`profile.goalTypes.${goal}`)}
      />
      <ChoiceField
        control={control}
        name="activityLevel"
        label={t("profile.activity")}
        options={activityLevels}
        nameOf={(level) => t(`profile.activityLevels.${level}`)}
        hintOf={(level) => t(`profile.activityHints.${level}`)}
      />
    </>
  );
}
