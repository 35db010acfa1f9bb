import { hide } from "expo-splash-screen";
import { useEffect } from "react";

/** The splash stays until there is something to show, which a component says by calling this. */
export function useHiddenSplash(ready = true): void {
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
}
