import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, space } from "@/constants/theme";
import DeletableRow from "@/src/components/ui/DeletableRow";
import { nameDay } from "@/src/features/days/dayNames";
import { describeChange } from "@/src/features/weight/describeChange";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import type { WeightEntry } from "@/src/records/weightEntry";

type Props = {
  weight: WeightEntry;
  previous: WeightEntry | undefined;
  onOpen: () => void;
  onDelete: () => void;
};

export default function WeightRow({ weight, previous, onOpen, onDelete }: Props): ReactNode {
  const formats = useFormats();
  const today = useToday();
  return (
    <View style={styles.row}>
      {/* The list recycles rows. The key keeps a swipe from passing to the next weight. */}
      <DeletableRow
        key={weight.id}
        title={nameDay(weight.date, today)}
        detail={previous && describeChange(previous.kg, weight.kg, formats)}
        figure={formats.amount(weight.kg, formats.weight)}
        onPress={onOpen}
        onDelete={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: space.sm,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: corners.control,
    overflow: "hidden",
  },
});
