import type { ReactNode } from "react";
import DeletableRow from "@/src/components/ui/DeletableRow";
import { entryName } from "@/src/features/diary/entries";
import { formatQuantity } from "@/src/features/diary/quantities";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import type { FoodEntry } from "@/src/records/foodEntry";

type Props = {
  entry: FoodEntry;
  onOpen: (entry: FoodEntry) => void;
  onDelete: (entry: FoodEntry) => void;
};

export default function EntryRow({ entry, onOpen, onDelete }: Props): ReactNode {
  const formats = useFormats();
  return (
    <DeletableRow
      title={entryName(entry)}
      detail={entry.foodSnapshot && formatQuantity(entry.foodSnapshot, entry, formats)}
      figure={formats.amount(entry.kcal, measures.kcal)}
      onPress={() => onOpen(entry)}
      onDelete={() => onDelete(entry)}
    />
  );
}
