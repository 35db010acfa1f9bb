import type { DialogsPort, Question } from "@/src/ports/dialogs";
import { createStore, type StoreApi } from "zustand/vanilla";

type OpenDialog = Question & { answer: (confirmed: boolean) => void };

export type DialogsStandIn = DialogsPort & { open: StoreApi<OpenDialog | null> };

export function createDialogsStandIn(): DialogsStandIn {
  const open = createStore<OpenDialog | null>(() => null);
  return {
    open,
    confirm: (question) =>
      new Promise((resolve) => {
        function answer(confirmed: boolean): void {
          open.setState(null, true);
          resolve(confirmed);
        }
        open.setState({ ...question, answer }, true);
      }),
  };
}
