import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "@/constants/theme";
import Note from "@/src/components/ui/Note";

type Props = { children: string };

export default function BusyLine({ children }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Note>{children}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
