import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "@/constants/theme";
import ToastBar from "./ToastBar";

type Props = {
  header?: ReactNode;
  /** Stays in view, above the keyboard when that is open. */
  footer?: ReactNode;
  /** Off for content that scrolls by itself, such as a long list. */
  scrolls?: boolean;
  children?: ReactNode;
};

/** Room under a focused field for its error. */
const FIELD_CLEARANCE = 48;

/** The frame of every screen: safe areas, scrolling, the keyboard and the toast. */
export default function Page({ header, footer, scrolls = true, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const focused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the tab bar or the home bar first, so the footer rises by that much less.
  const keyboardOffset = { opened: tabBarHeight ?? insets.bottom };

  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 },
      ]}
    >
      {header}
      <View style={styles.body}>
        {scrolls ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <KeyboardStickyView offset={keyboardOffset} style={styles.toast}>
          {focused && <ToastBar />}
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={keyboardOffset}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  toast: { position: "absolute", left: space.lg, right: space.lg, bottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.page,
  },
});
