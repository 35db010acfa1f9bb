import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FigureField from "@/src/components/form/FigureField";
import FormPage from "@/src/components/layout/FormPage";
import Note from "@/src/components/ui/Note";
import { containersForm } from "@/src/features/water/waterForms";
import { useFormats } from "@/src/hooks/useFormats";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { Containers } from "@/src/records/containers";
import type { Draft } from "@/src/records/fields";

type Props = StaticScreenProps<{ containers: Draft<Containers> }>;

export default function ContainersScreen({ route }: Props): ReactNode {
  const { containers } = route.params;
  const navigation = useNavigation();
  const formats = useFormats();
  const { save } = useRecordActions("containers");
  const { form, submit } = useScreenForm(containersForm(containers, formats), async (sizes) => {
    await save({ ...containers, ...sizes });
    navigation.goBack();
  });
  return (
    <FormPage title={t("water.containers")} onSave={submit}>
      <FigureField
        control={form.control}
        name="glassMl"
        label={t("water.glassSize")}
        unit={formats.volume.unit}
      />
      <FigureField
        control={form.control}
        name="bottleMl"
        label={t("water.bottleSize")}
        unit={formats.volume.unit}
      />
      <Note>{t("water.containersHint")}</Note>
    </FormPage>
  );
}
