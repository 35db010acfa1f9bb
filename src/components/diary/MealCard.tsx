import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import Note from "@/src/components/ui/Note";
import RowGroup from "@/src/components/ui/RowGroup";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { measures } from "@/src/features/numbers/measures";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { FoodEntry, Meal } from "@/src/records/foodEntry";
import EntryRow from "./EntryRow";
import MacroDoughnut from "./MacroDoughnut";

type Props = {
  meal: Meal;
  entries: FoodEntry[];
  onAdd: () => void;
  onOpen: (entry: FoodEntry) => void;
  onDelete: (entry: FoodEntry) => void;
};

export default function MealCard({ meal, entries, onAdd, onOpen, onDelete }: Props): ReactNode {
  const formats = useFormats();
  const name = t(`meals.${meal}`);
  const total = totalNutrients(entries);
  const summary =
    entries.length > 0 ? formats.amount(total.kcal, measures.kcal) : t("diary.nothingLogged");
  return (
    <RowGroup>
      <View style={styles.header}>
        <MacroDoughnut nutrients={total} size={36} thickness={5} />
        <View accessible role="heading" aria-label={`${name}, ${summary}`} style={styles.titles}>
          <AppText variant="heading">{name}</AppText>
          {entries.length > 0 ? (
            <AppText variant="amount" color="accent">
              {summary}
            </AppText>
          ) : (
            <Note>{summary}</Note>
          )}
        </View>
        <IconButton icon={PlusIcon} label={t("diary.addTo", { meal: name })} onPress={onAdd} />
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onOpen={onOpen} onDelete={onDelete} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  titles: { flex: 1 },
});
