import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ActivityScreen from "@/app/modals/ActivityScreen";
import AddFoodScreen from "@/app/modals/AddFoodScreen";
import AddWeightScreen from "@/app/modals/AddWeightScreen";
import BreakdownScreen from "@/app/modals/BreakdownScreen";
import ContainersScreen from "@/app/modals/ContainersScreen";
import CopyScreen from "@/app/modals/CopyScreen";
import DrinkEditScreen from "@/app/modals/DrinkEditScreen";
import EntryEditScreen from "@/app/modals/EntryEditScreen";
import FoodEditorScreen from "@/app/modals/FoodEditorScreen";
import GoalsScreen from "@/app/modals/GoalsScreen";
import IngredientEditScreen from "@/app/modals/IngredientEditScreen";
import PortionScreen from "@/app/modals/PortionScreen";
import ProfileScreen from "@/app/modals/ProfileScreen";
import QuickAddScreen from "@/app/modals/QuickAddScreen";
import RecipeEditorScreen from "@/app/modals/RecipeEditorScreen";
import RemindersScreen from "@/app/modals/RemindersScreen";
import ScannerScreen from "@/app/modals/ScannerScreen";
import WeightHistoryScreen from "@/app/modals/WeightHistoryScreen";
import BodyStepScreen from "@/app/onboarding/BodyStepScreen";
import HabitsStepScreen from "@/app/onboarding/HabitsStepScreen";
import TargetsStepScreen from "@/app/onboarding/TargetsStepScreen";
import WelcomeScreen from "@/app/onboarding/WelcomeScreen";
import { useIsSetUp, useNeedsSetUp } from "@/src/hooks/useProfile";
import { accountScreens } from "./accountScreens";
import { dataScreens } from "./dataScreens";
import { tabs } from "./tabs";

/** Whether there is a profile decides between onboarding and the diary. */
export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: {
      if: useNeedsSetUp,
      screens: {
        Welcome: WelcomeScreen,
        BodyStep: BodyStepScreen,
        HabitsStep: HabitsStepScreen,
        TargetsStep: TargetsStepScreen,
      },
    },
    Diary: {
      if: useIsSetUp,
      screens: {
        Tabs: tabs,
        AddFood: AddFoodScreen,
        Scanner: ScannerScreen,
        Portion: PortionScreen,
        FoodEditor: FoodEditorScreen,
        EntryEdit: EntryEditScreen,
        QuickAdd: QuickAddScreen,
        Copy: CopyScreen,
        RecipeEditor: RecipeEditorScreen,
        IngredientEdit: IngredientEditScreen,
        Breakdown: BreakdownScreen,
        DrinkEdit: DrinkEditScreen,
        Containers: ContainersScreen,
        AddWeight: AddWeightScreen,
        WeightHistory: WeightHistoryScreen,
        Profile: ProfileScreen,
        Goals: GoalsScreen,
        Reminders: RemindersScreen,
        Activity: ActivityScreen,
        ...accountScreens.diary,
        ...dataScreens.diary,
      },
    },
    Always: { screens: { ...accountScreens.always, ...dataScreens.always } },
  },
});

type RootStack = typeof rootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStack {}
}
