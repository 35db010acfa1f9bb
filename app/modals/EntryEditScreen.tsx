import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import type { ReactNode } from "react";
import PortionEntryForm from "@/src/components/portion/PortionEntryForm";
import TotalsEntryForm from "@/src/components/portion/TotalsEntryForm";
import IconButton from "@/src/components/ui/IconButton";
import { entryName } from "@/src/features/diary/entries";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { t } from "@/src/i18n";
import type { FoodEntry } from "@/src/records/foodEntry";

type Props = StaticScreenProps<{ entry: FoodEntry }>;

export default function EntryEditScreen({ route }: Props): ReactNode {
  const { entry } = route.params;
  const navigation = useNavigation();
  const { save, remove } = useRecordActions("foodEntry");

  async function saveEntry(edited: FoodEntry): Promise<void> {
    await save(edited);
    navigation.goBack();
  }

  async function deleteEntry(): Promise<void> {
    await remove(entry.id, entryName(entry));
    navigation.goBack();
  }

  const copy = (
    <IconButton
      icon={CopyIcon}
      label={t("copy.entry")}
      onPress={() => navigation.navigate("Copy", { what: "entry", from: entry, entries: [entry] })}
    />
  );
  return entry.foodSnapshot ? (
    <PortionEntryForm entry={entry} actions={copy} onSave={saveEntry} onDelete={deleteEntry} />
  ) : (
    <TotalsEntryForm entry={entry} actions={copy} onSave={saveEntry} onDelete={deleteEntry} />
  );
}
