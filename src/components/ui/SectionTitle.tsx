import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import AppText from "./AppText";

type Props = { children: string };

export default function SectionTitle({ children }: Props): ReactNode {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.md },
});
