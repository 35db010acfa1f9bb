import { useEffect } from "react";
import { hideToast, useToastStore, type Toast } from "@/src/stores/toastStore";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 6000;

/** The current toast. It leaves by itself, unless it tells of a failure. */
export function useToast(): { toast: Toast | null; dismiss: () => void; undo: () => void } {
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || toast.failed) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return { toast, dismiss: hideToast, undo };
}

/** For a screen that opens with the keyboard, where the last screen's toast would cover a field. */
export function useClearedToast(): void {
  useEffect(hideToast, []);
}
