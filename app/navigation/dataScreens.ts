import AboutScreen from "@/app/modals/AboutScreen";
import ImportScreen from "@/app/modals/ImportScreen";
import RestoreScreen from "@/app/modals/RestoreScreen";
import { useNeedsSetUp } from "@/src/hooks/useProfile";

/** `always` can be reached from onboarding too. */
export const dataScreens = {
  diary: { Restore: RestoreScreen, Import: ImportScreen, About: AboutScreen },
  // It goes with the rest of onboarding once a profile is restored, which leaves Today.
  always: { WelcomeRestore: { screen: RestoreScreen, if: useNeedsSetUp } },
};
