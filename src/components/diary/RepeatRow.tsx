import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";
import { nameDayMidSentence } from "@/src/features/days/dayNames";
import { listNames } from "@/src/features/diary/entries";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { measures } from "@/src/features/numbers/measures";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import type { FoodEntry } from "@/src/records/foodEntry";

type Props = { day: Day; entries: FoodEntry[]; onPress: () => void };

export default function RepeatRow({ day, entries, onPress }: Props): ReactNode {
  const kcal = useFormats().amount(totalNutrients(entries).kcal, measures.kcal);
  const dayName = nameDayMidSentence(day, useToday());
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <ArrowCounterClockwiseIcon size={18} weight="bold" color={colors.accent} />
      <View style={styles.texts}>
        <AppText variant="label" color="accent">
          {t("diary.sameAs", { day: dayName, kcal })}
        </AppText>
        <AppText variant="tiny" color="muted" numberOfLines={1}>
          {listNames(entries)}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
