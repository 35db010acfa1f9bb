import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { Icon } from "phosphor-react-native";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import ProgressScreen from "@/app/tabs/ProgressScreen";
import SettingsScreen from "@/app/tabs/SettingsScreen";
import TodayScreen from "@/app/tabs/TodayScreen";
import WaterScreen from "@/app/tabs/WaterScreen";
import TabBar from "@/src/components/navigation/TabBar";
import { t } from "@/src/i18n";

function tab(title: string, Glyph: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Glyph size={size} color={color} weight={focused ? "fill" : "regular"} />
    ),
  };
}

export const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Today: { screen: TodayScreen, options: tab(t("tabs.today"), ForkKnifeIcon) },
    Water: { screen: WaterScreen, options: tab(t("tabs.water"), DropIcon) },
    Progress: { screen: ProgressScreen, options: tab(t("tabs.progress"), ChartBarIcon) },
    Settings: { screen: SettingsScreen, options: tab(t("tabs.settings"), GearSixIcon) },
  },
});
