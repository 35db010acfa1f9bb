import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/constants/theme";

type Props = {
  /** The narrowest that a column may be with ordinary text. Larger text needs more. */
  minWidth: number;
  gap?: number;
  children: ReactNode;
};

/** Equal columns that wrap onto further lines when they run out of room. */
export default function Columns({ minWidth, gap = space.md, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const column = [styles.column, { flexBasis: minWidth * Math.min(fontScale, 2) }];
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap" },
  column: { flexGrow: 1, flexShrink: 1 },
});
