import SwitchRow from "@/src/components/ui/SwitchRow";
import { useSyncExternalStore, type ReactNode } from "react";
import type { DevSwitch } from "./devSwitch";

type Props = { name: string; devSwitch: DevSwitch };

export default function DevSwitchRow({ name, devSwitch }: Props): ReactNode {
  const on = useSyncExternalStore(devSwitch.subscribe, devSwitch.isOn);
  return (
    <SwitchRow title={devSwitch.label} subtitle={`?${name}`} value={on} onChange={devSwitch.set} />
  );
}
