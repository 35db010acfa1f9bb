import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";
import ErrorBoundary from "@/src/components/layout/ErrorBoundary";
import Trouble from "@/src/components/layout/Trouble";
import { useAppFonts } from "@/src/hooks/useAppFonts";
import { useLaunch } from "@/src/hooks/useLaunch";
import { RuntimeContext } from "@/src/hooks/useRuntime";
import type { Device } from "@/src/ports/device";
import Screens from "./navigation/Screens";

type Props = { device: Device };

void preventAutoHideAsync();

export default function App({ device }: Props): ReactNode {
  const fontsReady = useAppFonts();
  const { launch, retry } = useLaunch(device);
  if (!fontsReady || launch.state === "opening") return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {launch.state === "failed" ? (
        <Trouble cause={launch.cause} onRetry={retry} />
      ) : (
        <RuntimeContext value={launch.runtime}>
          <QueryClientProvider client={launch.cache}>
            <ErrorBoundary onRetry={() => launch.cache.clear()}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <Screens />
                </KeyboardProvider>
              </SafeAreaProvider>
            </ErrorBoundary>
          </QueryClientProvider>
        </RuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
