import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "./AppText";

type Props = { caption: string; children?: ReactNode };

export default function Captioned({ caption, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="caption" color="muted">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginTop: space.sm },
});
