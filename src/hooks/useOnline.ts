import { useEffect, useState } from "react";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";

/** Undefined until the phone has answered. */
export function useOnline(): boolean | undefined {
  const { network } = useRuntime().device;
  const [online, setOnline] = useState<boolean>();

  useEffect(() => {
    void network.isOnline().then(setOnline);
    return network.onChange(setOnline);
  }, [network]);

  // A suspended app hears of no changes.
  useOnReturn(() => void network.isOnline().then(setOnline));

  return online;
}
