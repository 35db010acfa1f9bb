import DeleteAllScreen from "@/app/auth/DeleteAllScreen";
import LoginCodeScreen from "@/app/auth/LoginCodeScreen";
import NewPasswordScreen from "@/app/auth/NewPasswordScreen";
import OtherDiaryScreen from "@/app/auth/OtherDiaryScreen";
import SignInScreen from "@/app/auth/SignInScreen";
import SignOutScreen from "@/app/auth/SignOutScreen";

/** `always` can be reached from onboarding too. */
export const accountScreens = {
  diary: { OtherDiary: OtherDiaryScreen, SignOut: SignOutScreen, DeleteAll: DeleteAllScreen },
  always: { SignIn: SignInScreen, LoginCode: LoginCodeScreen, NewPassword: NewPasswordScreen },
};
