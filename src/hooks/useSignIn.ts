import { useNavigation } from "@react-navigation/native";
import type { Credentials } from "@/src/features/account/accountForms";
import { t } from "@/src/i18n";
import type { Account } from "@/src/records/login";
import { holdsOtherDiary } from "@/src/records/syncState";
import { cloudOf } from "@/src/services/account/phone";
import { beginSession } from "@/src/services/account/session";
import { readSyncState } from "@/src/storage/syncState";
import { showToast } from "@/src/stores/toastStore";
import { useRuntime } from "./useRuntime";
import { useSync } from "./useSync";

export type CodePurpose = "signIn" | "confirm" | "newPassword";

type LastStep =
  | { name: "LoginCode"; params: { email: string; purpose: CodePurpose } }
  | { name: "NewPassword"; params: { uid: string; passwordRemoved: boolean } };

export type SignInSteps = {
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  enterCode: (email: string, code: string, purpose: CodePurpose) => Promise<void>;
  setPassword: (uid: string, password: string) => Promise<void>;
  skip: () => Promise<void>;
};

/** Each step goes on to the screen that follows it. */
export function useSignIn(): SignInSteps {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const sync = useSync();

  /** Not `goBack`: the first sync may have swapped onboarding for the diary under these screens. */
  async function leave(lastStep?: LastStep): Promise<void> {
    const state = await runtime.database.read(readSyncState);
    const home = navigation.getState()?.routeNames.includes("Tabs") ? "Tabs" : "Welcome";
    const question = holdsOtherDiary(state) ? ({ name: "OtherDiary" } as const) : undefined;
    const above = [question, lastStep].filter((route) => route !== undefined);
    navigation.reset({ index: above.length, routes: [{ name: home }, ...above] });
    if (home === "Tabs" && above.length === 0) {
      showToast({ message: t("account.signedInAs", { email: state.session?.email }) });
    }
  }

  async function begin(account: Account, lastStep?: LastStep): Promise<void> {
    await beginSession(runtime, account);
    sync.reset();
    void sync.run();
    await leave(lastStep);
  }

  return {
    signIn: async ({ email, password }) => begin(await cloudOf(runtime).signIn(email, password)),
    signUp: async ({ email, password }) => {
      const account = await cloudOf(runtime).signUp(email, password);
      await begin(account, { name: "LoginCode", params: { email, purpose: "confirm" } });
    },
    enterCode: async (email, code, purpose) => {
      const { passwordRemoved, ...account } = await cloudOf(runtime).signInWithCode(email, code);
      const needsPassword = passwordRemoved || purpose === "newPassword";
      const params = { uid: account.uid, passwordRemoved };
      await begin(account, needsPassword ? { name: "NewPassword", params } : undefined);
    },
    setPassword: async (uid, password) => {
      await cloudOf(runtime).setPassword(uid, password);
      // A sync that was under way may have lost its token to the change.
      void sync.run();
      await leave();
    },
    skip: () => leave(),
  };
}
