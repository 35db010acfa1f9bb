import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Tappable from "@/src/components/ui/Tappable";

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title, tabBarIcon } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const ink = focused ? "accent" : "muted";
        return (
          // Empty params, so that a tab always opens at its usual view.
          <Tappable
            key={key}
            role="tab"
            aria-selected={focused}
            onPress={() => navigation.navigate(name, {})}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color: colors[ink], size: 24 })}
            <AppText variant="tiny" color={ink} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, minHeight: 56, alignItems: "center", gap: 2 },
});
