import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";

type Props = { lead?: ReactNode; actions?: ReactNode; children: ReactNode };

export default function HeaderRow({ lead, actions, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {lead}
      <View style={styles.middle}>{children}</View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  middle: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
