import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/constants/theme";
import AppText from "./AppText";

type Props = { icon: Icon; title: string; message?: string; children?: ReactNode };

/** Says why there is nothing to show, and what to do next. */
export default function EmptyState({ icon: Glyph, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Glyph size={36} color={colors.muted} />
      <AppText variant="strong" centered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="muted" centered>
          {message}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
});
