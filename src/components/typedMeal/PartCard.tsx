import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import IconButton from "@/src/components/ui/IconButton";
import type { TypedMealRow } from "@/src/hooks/useTypedMeal";
import { t } from "@/src/i18n";
import PartFood from "./PartFood";
import PartQuantity from "./PartQuantity";

type Props = { row: TypedMealRow };

/** Its problem is not announced, since every half-typed part has one. */
export default function PartCard({ row }: Props): ReactNode {
  const { food, query, leftOut, problem, change } = row;
  const name = food?.name ?? t("typedMeal.quoted", { query });
  return (
    <Card flush>
      <View style={styles.header}>
        <PartFood row={row} name={name} />
        <IconButton
          kind="quiet"
          icon={leftOut ? ArrowCounterClockwiseIcon : XIcon}
          label={t(leftOut ? "typedMeal.putBack" : "typedMeal.leaveOut", { name })}
          onPress={() => change({ leftOut: !leftOut })}
        />
      </View>
      {!leftOut && (
        <View style={styles.details}>
          {food && <PartQuantity row={row} food={food} />}
          {problem && (
            <AppText variant="small" color={food ? "danger" : "muted"}>
              {problem}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: space.md },
  details: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
