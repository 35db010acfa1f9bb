import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import ChoiceField from "@/src/components/form/ChoiceField";
import FigureField from "@/src/components/form/FigureField";
import Columns from "@/src/components/layout/Columns";
import type { Person } from "@/src/features/goals/suggestTargets";
import type { TypedPerson } from "@/src/features/profile/personForm";
import { t } from "@/src/i18n";
import { sexes, type UnitSystem } from "@/src/records/profile";

type Props = { control: Control<TypedPerson, unknown, Person>; units: UnitSystem };

export default function BodyFields({ control, units }: Props): ReactNode {
  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t("profile.sex")}
        options={sexes}
        nameOf={(sex) => t(`profile.sexes.${sex}`)}
      />
      <FigureField
        control={control}
        name="birthYear"
        label={t("profile.birthYear")}
        inputMode="numeric"
      />
      {units === "metric" ? (
        <FigureField control={control} name="height.cm" label={t("profile.height")} unit="cm" />
      ) : (
        <Columns minWidth={120}>
          <FigureField
            control={control}
            name="height.feet"
            label={t("profile.heightFeet")}
            unit="ft"
            inputMode="numeric"
          />
          <FigureField
            control={control}
            name="height.inches"
            label={t("profile.heightInches")}
            unit="in"
          />
        </Columns>
      )}
    </>
  );
}
