import { t } from "@/src/i18n";
import { deleteAllData } from "@/src/services/account/deletion";
import {
  eraseOtherDiary,
  erasePhone,
  mergeOtherDiary,
  signOutAndKeep,
} from "@/src/services/account/session";
import { useRuntime } from "./useRuntime";
import { useSync } from "./useSync";

/** False in a build without Firebase settings. */
export function useHasAccounts(): boolean {
  return Boolean(useRuntime().device.cloud);
}

export type AccountActions = Record<
  "signOutAndKeep" | "erasePhone" | "deleteAllData" | "mergeOtherDiary" | "eraseOtherDiary",
  () => Promise<void>
>;

export function useAccountActions(): AccountActions {
  const runtime = useRuntime();
  const sync = useSync();
  return {
    signOutAndKeep: () => signOutAndKeep(runtime),
    erasePhone: () => erasePhone(runtime),
    deleteAllData: () => deleteAllData(runtime),
    mergeOtherDiary: () => mergeOtherDiary(runtime).then(() => void sync.run()),
    eraseOtherDiary: () => eraseOtherDiary(runtime).then(() => void sync.run()),
  };
}

export function useConfirmErase(): (consequence: string) => Promise<boolean> {
  const { dialogs } = useRuntime().device;
  return (consequence) =>
    dialogs.confirm({
      title: t("erase.question"),
      message: consequence,
      confirmLabel: t("erase.action"),
      cancelLabel: t("actions.cancel"),
    });
}
