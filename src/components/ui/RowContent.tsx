import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, space } from "@/constants/theme";
import { useIsTextLarge } from "@/src/hooks/useIsTextLarge";
import AppText from "./AppText";

export type RowProps = { icon?: Icon; title: string; subtitle?: string; danger?: boolean };

type Props = RowProps & { children?: ReactNode };

/** An icon, a title and a subtitle, then whatever ends the row. */
export default function RowContent({
  icon: Glyph,
  title,
  subtitle,
  danger,
  children,
}: Props): ReactNode {
  const textIsLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {Glyph && !textIsLarge && (
        <View style={styles.badge}>
          <Glyph size={20} weight="fill" color={danger ? colors.danger : colors.accent} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="strong" color={danger ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  badge: { padding: space.sm, borderRadius: corners.small, backgroundColor: colors.inset },
  texts: { flex: 1 },
});
