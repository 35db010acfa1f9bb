import {
  createStaticNavigation,
  DarkTheme,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { colors } from "@/constants/theme";
import { useAutoSync } from "@/src/hooks/useAutoSync";
import { useDayRollover } from "@/src/hooks/useDays";
import { useHiddenSplash } from "@/src/hooks/useHiddenSplash";
import { useProfile } from "@/src/hooks/useProfile";
import { useReminderResponses } from "@/src/hooks/useReminderResponses";
import { useReminderSchedule } from "@/src/hooks/useReminderSchedule";
import { useStepCounting } from "@/src/hooks/useStepCounting";
import { rootStack } from "./rootStack";

const Navigation = createStaticNavigation(rootStack);

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

export default function Screens(): ReactNode {
  const navigation = useNavigationContainerRef();
  const [canNavigate, setCanNavigate] = useState(false);
  const profile = useProfile();
  const profileIsRead = profile !== undefined;
  useHiddenSplash(profileIsRead);
  useDayRollover();
  useReminderSchedule();
  useReminderResponses(canNavigate && Boolean(profile), () =>
    navigation.navigate("Tabs", { screen: "Water", params: {} }, { pop: true }),
  );
  useStepCounting();
  useAutoSync();
  return (
    profileIsRead && (
      <Navigation ref={navigation} theme={theme} onReady={() => setCanNavigate(true)} />
    )
  );
}
