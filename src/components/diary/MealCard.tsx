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
import { useIsTextLarge } from "@/src/hooks/useIsTextLarge";
import { t } from "@/src/i18n";
import type { FoodEntry, Meal } from "@/src/records/foodEntry";
import EntryRow from "./EntryRow";
import MacroDoughnut from "./MacroDoughnut";
import MealMenu, { type MealMenuActions } from "./MealMenu";
import RepeatRow from "./RepeatRow";

type Props = MealMenuActions & {
  meal: Meal;
  entries: FoodEntry[];
  /** What this meal held when it was last logged. */
  lastTime: FoodEntry[];
  onAdd: () => void;
  onRepeat: () => void;
  onOpen: (entry: FoodEntry) => void;
  onDelete: (entry: FoodEntry) => void;
};

export default function MealCard({
  meal,
  entries,
  lastTime,
  onAdd,
  onRepeat,
  onOpen,
  onDelete,
  ...menu
}: Props): ReactNode {
  const formats = useFormats();
  const textIsLarge = useIsTextLarge();
  const name = t(`meals.${meal}`);
  const total = totalNutrients(entries);
  const summary =
    entries.length > 0 ? formats.amount(total.kcal, measures.kcal) : t("diary.nothingLogged");
  return (
    <RowGroup>
      <View style={styles.header}>
        {!textIsLarge && <MacroDoughnut nutrients={total} size={36} thickness={5} />}
        <View accessible role="heading" aria-label={`${name}, ${summary}`} style={styles.titles}>
          <AppText variant="heading" maxFontSizeMultiplier={1.7}>
            {name}
          </AppText>
          {entries.length > 0 ? (
            <AppText variant="amount" color="accent">
              {summary}
            </AppText>
          ) : (
            <Note>{summary}</Note>
          )}
        </View>
        <View style={styles.buttons}>
          {entries.length > 0 && <MealMenu mealName={name} {...menu} />}
          <IconButton icon={PlusIcon} label={t("diary.addTo", { meal: name })} onPress={onAdd} />
        </View>
      </View>
      {entries.length === 0 && lastTime[0] && (
        <RepeatRow day={lastTime[0].date} entries={lastTime} onPress={onRepeat} />
      )}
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
  buttons: { flexDirection: "row" },
  titles: { flex: 1 },
});
