import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import PortionEntryForm from "@/src/components/portion/PortionEntryForm";
import TotalsEntryForm from "@/src/components/portion/TotalsEntryForm";
import { entryName } from "@/src/features/diary/entries";
import { useRecordActions } from "@/src/hooks/useRecordActions";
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

  return entry.foodSnapshot ? (
    <PortionEntryForm entry={entry} onSave={saveEntry} onDelete={deleteEntry} />
  ) : (
    <TotalsEntryForm entry={entry} onSave={saveEntry} onDelete={deleteEntry} />
  );
}
