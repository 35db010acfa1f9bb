import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import FigureField from "@/src/components/form/FigureField";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { drinkForm } from "@/src/features/water/waterForms";
import { useFormats } from "@/src/hooks/useFormats";
import { useModelForm } from "@/src/hooks/useModelForm";
import { useOneAtATime } from "@/src/hooks/useOneAtATime";
import { useLogWater } from "@/src/hooks/useWater";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";

type Props = { day: Day };

export default function CustomDrink({ day }: Props): ReactNode {
  const formats = useFormats();
  const logWater = useLogWater(day);
  const form = useModelForm(drinkForm(undefined, formats));
  const start = useOneAtATime();

  const submit = form.handleSubmit(async ({ ml }) => {
    await logWater("custom", ml);
    form.reset();
    Keyboard.dismiss();
  });
  const add = (): void => start(submit);

  return (
    <FigureField
      control={form.control}
      name="ml"
      label={t("water.customAmount")}
      onSubmitEditing={add}
      after={
        <>
          <Note>{formats.volume.unit}</Note>
          <Button label={t("water.add")} onPress={add} style={styles.add} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  add: { minHeight: 44, marginRight: -space.sm - 1, borderRadius: space.sm },
});
