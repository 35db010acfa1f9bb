import { createStaticNavigation, DarkTheme, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";
import { colors } from "@/constants/theme";
import { useAutoSync } from "@/src/hooks/useAutoSync";
import { useDayRollover } from "@/src/hooks/useDays";
import { useHiddenSplash } from "@/src/hooks/useHiddenSplash";
import { useProfile } from "@/src/hooks/useProfile";
import { useReminderSchedule } from "@/src/hooks/useReminderSchedule";
import { useStepCounting } from "@/src/hooks/useStepCounting";
import { rootStack } from "./rootStack";

const Navigation = createStaticNavigation(rootStack);

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

export default function Screens(): ReactNode {
  const profileIsRead = useProfile() !== undefined;
  useHiddenSplash(profileIsRead);
  useDayRollover();
  useReminderSchedule();
  useStepCounting();
  useAutoSync();
  return profileIsRead && <Navigation theme={theme} />;
}
