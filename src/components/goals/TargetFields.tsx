import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import SliderField from "@/src/components/form/SliderField";
import Card from "@/src/components/ui/Card";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import { kcalTargetRule, waterGoalRule, type TypedTargets } from "@/src/features/goals/targetsForm";
import { autoWaterGoal, type WaterInputs } from "@/src/features/goals/waterGoal";
import type { Formats } from "@/src/features/numbers/formats";
import { t } from "@/src/i18n";
import type { Targets } from "@/src/records/goals";
import MacroSplit from "./MacroSplit";

type Props = {
  control: Control<TypedTargets, unknown, Targets>;
  formats: Formats;
  /** What the automatic water goal would rest on. */
  water: WaterInputs;
  suggestion?: ReactNode;
};

export default function TargetFields({ control, formats, water, suggestion }: Props): ReactNode {
  const {
    field: { value: waterAuto, onChange: setWaterAuto },
  } = useController({ control, name: "waterAuto" });
  const goal = formats.amount(autoWaterGoal(water), formats.volume);
  return (
    <>
      <Card style={styles.slider}>
        <SliderField
          control={control}
          name="kcalTarget"
          label={t("goals.kcalTarget")}
          rule={kcalTargetRule}
          step={10}
        />
        {suggestion}
      </Card>
      <RowGroup>
        <SwitchRow
          title={t("goals.waterAuto")}
          subtitle={t(
            water.weightKg === undefined ? "goals.waterAutoNoWeight" : "goals.waterAutoHint",
            { goal },
          )}
          value={waterAuto}
          onChange={setWaterAuto}
        />
        {!waterAuto && (
          <View style={styles.slider}>
            <SliderField
              control={control}
              name="waterMl"
              label={t("goals.waterGoal")}
              rule={waterGoalRule(formats)}
              step={50}
              color="water"
            />
          </View>
        )}
      </RowGroup>
      <MacroSplit control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { gap: 0, padding: space.lg, paddingBottom: space.xs },
});
