import { useRef } from "react";
import { reportFailure } from "./reportFailure";

export type LastAction = {
  finish: (action: () => Promise<void>) => void;
  isFinishing: () => boolean;
};

/** For a write that ends by leaving the screen: it runs once, and again only if it failed. */
export function useLastAction(): LastAction {
  const finishing = useRef(false);

  function finish(action: () => Promise<void>): void {
    if (finishing.current) return;
    finishing.current = true;
    const outcome = action();
    reportFailure(outcome);
    outcome.catch(() => {
      finishing.current = false;
    });
  }

  return { finish, isFinishing: () => finishing.current };
}
