import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import HeaderRow from "./HeaderRow";

type Props = { title: string; detail?: string; actions?: ReactNode };

export default function TabHeader({ title, detail, actions }: Props): ReactNode {
  return (
    <HeaderRow actions={actions}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="heading" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
});
