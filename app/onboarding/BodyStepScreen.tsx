import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import FigureField from "@/src/components/form/FigureField";
import Labelled from "@/src/components/form/Labelled";
import StepPage from "@/src/components/onboarding/StepPage";
import BodyFields from "@/src/components/profile/BodyFields";
import UnitsSwitch from "@/src/components/profile/UnitsSwitch";
import { unknownPerson, type Person } from "@/src/features/goals/suggestTargets";
import { convertPerson, personForm } from "@/src/features/profile/personForm";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useModelForm } from "@/src/hooks/useModelForm";
import { t } from "@/src/i18n";
import type { UnitSystem } from "@/src/records/profile";

export default function BodyStepScreen(): ReactNode {
  const navigation = useNavigation();
  const [units, setUnits] = useState(useFormats().units);
  const formatsIn = { metric: useFormats("metric"), imperial: useFormats("imperial") };
  const formats = formatsIn[units];
  const form = useModelForm(personForm(unknownPerson, useToday(), formats));

  const goOn = (person: Person): void => navigation.navigate("HabitsStep", { person, units });

  function changeUnits(next: UnitSystem): void {
    form.reset(convertPerson(form.getValues(), formats, formatsIn[next]));
    setUnits(next);
  }

  return (
    <StepPage
      step="body"
      onNext={() => void form.handleSubmit(goOn)()}
      onSkip={() => goOn(unknownPerson)}
    >
      <Labelled label={t("settings.units")}>
        <UnitsSwitch value={units} onChange={changeUnits} />
      </Labelled>
      <BodyFields control={form.control} units={units} />
      <FigureField
        control={form.control}
        name="weight"
        label={t("profile.weight")}
        unit={formats.weight.unit}
      />
    </StepPage>
  );
}
