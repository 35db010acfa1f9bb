import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/ui/AppText";
import FieldError from "./FieldError";

type Props = { label: string; error?: string; children: ReactNode };

/** A control with its label above and its error below. The control names itself to screen readers. */
export default function Labelled({ label, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted" aria-hidden>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
