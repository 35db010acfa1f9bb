import { t } from "@/src/i18n";
import { hideToast, showToast, useToastStore } from "@/src/stores/toastStore";

/** Every write that a tap starts ends here, so that none can fail unseen. */
export function reportFailure(write: Promise<unknown>): void {
  // An earlier failure's message must not outlive the attempt that mends it.
  if (useToastStore.getState().toast?.failed) hideToast();
  write.catch(() => showToast({ message: t("toast.notSaved"), failed: true }));
}
