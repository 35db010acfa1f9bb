import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";

type Props = { children: ReactNode };

/** Pushes two things to opposite ends of a line, or onto two lines if they do not fit. */
export default function Spread({ children }: Props): ReactNode {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
