import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";
import Captioned from "./Captioned";
import Card from "./Card";

type Props = { caption?: string; children: ReactNode };

/** Rows in one card, with a line between them. */
export default function RowGroup({ caption, children }: Props): ReactNode {
  const card = (
    <Card flush>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </Card>
  );
  return caption ? <Captioned caption={caption}>{card}</Captioned> : card;
}

const styles = StyleSheet.create({
  // Tucks the first row's line under the card's own border.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
});
