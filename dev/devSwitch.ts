import { createStore } from "zustand/vanilla";

/** A condition that a stand-in acts out. The dev panel and tests flip it. */
export type DevSwitch = {
  label: string;
  isOn: () => boolean;
  set: (on: boolean) => void;
  subscribe: (listener: (on: boolean) => void) => () => void;
};

export type StandIn<Port, SwitchName extends string> = Port & {
  switches: Record<SwitchName, DevSwitch>;
};

export function createSwitch(label: string): DevSwitch {
  const store = createStore<boolean>(() => false);
  return {
    label,
    isOn: store.getState,
    set: (on) => store.setState(on, true),
    subscribe: store.subscribe,
  };
}
