import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import FigureField from "@/src/components/form/FigureField";
import TextField from "@/src/components/form/TextField";
import Columns from "@/src/components/layout/Columns";
import Button from "@/src/components/ui/Button";
import IconButton from "@/src/components/ui/IconButton";
import type { FoodDetails, TypedFood } from "@/src/features/foods/foodForm";
import { t } from "@/src/i18n";
import type { BaseUnit } from "@/src/records/food";
import { maxLength } from "@/src/records/limits";

type Props = { control: Control<TypedFood, unknown, FoodDetails>; unit: BaseUnit };

export default function PortionRows({ control, unit }: Props): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "portions" });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} style={styles.row}>
            <View style={styles.fields}>
              <Columns minWidth={112} gap={space.sm}>
                <TextField
                  control={control}
                  name={`portions.${index}.label`}
                  label={t("foodEditor.portionName", { number })}
                  placeholder={t("foodEditor.portionExample")}
                  autoCapitalize="none"
                />
                <FigureField
                  control={control}
                  name={`portions.${index}.amount`}
                  label={t("foodEditor.portionSize", { number })}
                  unit={unit}
                />
              </Columns>
            </View>
            <IconButton
              kind="quiet"
              icon={XIcon}
              label={t("foodEditor.removePortion", { number })}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </View>
        );
      })}
      {fields.length < maxLength.portions && (
        <Button
          kind="secondary"
          icon={PlusIcon}
          label={t("foodEditor.addPortion")}
          onPress={() => append({ label: "", amount: "" })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  fields: { flex: 1 },
  remove: { marginTop: 30 },
});
