import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import FormPage from "@/src/components/layout/FormPage";
import BodyFields from "@/src/components/profile/BodyFields";
import HabitFields from "@/src/components/profile/HabitFields";
import Note from "@/src/components/ui/Note";
import { personForm } from "@/src/features/profile/personForm";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useChangeProfile } from "@/src/hooks/useProfile";
import { useScreenForm } from "@/src/hooks/useScreenForm";
import { t } from "@/src/i18n";
import type { Profile } from "@/src/records/profile";

type Props = StaticScreenProps<{ profile: Profile }>;

export default function ProfileScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const changeProfile = useChangeProfile();
  const { form, submit } = useScreenForm(
    personForm(route.params.profile, useToday(), formats),
    async (person) => {
      await changeProfile(person);
      navigation.goBack();
    },
  );
  return (
    <FormPage title={t("profile.title")} onSave={submit}>
      <BodyFields control={form.control} units={formats.units} />
      <HabitFields control={form.control} />
      <Note>{t("profile.keepsTarget")}</Note>
    </FormPage>
  );
}
