import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import HeaderRow from "./HeaderRow";

type Props = { title: string; detail?: string; actions?: ReactNode };

export default function TabHeader({ title, detail, actions }: Props): ReactNode {
  return (
    <HeaderRow actions={actions}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="heading" color="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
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
