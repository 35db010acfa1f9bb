import type { LinksPort } from "@/src/ports/links";
import { showToast } from "@/src/stores/toastStore";

/** `opened` lists each address, or "settings". */
export type LinksStandIn = LinksPort & { opened: string[] };

export function createLinksStandIn(): LinksStandIn {
  const opened: string[] = [];

  function open(target: string): void {
    opened.push(target);
    showToast({ message: `A phone would open ${target}` });
  }

  return { opened, openSettings: () => open("settings"), openUrl: open };
}
