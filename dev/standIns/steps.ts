import { sum } from "@/src/features/numbers/arithmetic";
import type { Clock } from "@/src/ports/clock";
import type { StepsPort } from "@/src/ports/steps";
import { createSwitch, type StandIn } from "../devSwitch";

export type StepsStandIn = StandIn<
  StepsPort,
  "motionDenied" | "noStepSensor" | "liveSteps" | "healthConnect" | "stepsBroken" | "walk"
> & {
  /** Takes steps at this moment. The app need not be running. */
  walk: (steps: number) => void;
};

const WALK_STEPS = 5200;

/** An iPhone's pedometer, unless a switch makes it one of Android's two sources. */
export function createStepsStandIn(clock: Clock): StepsStandIn {
  const switches = {
    motionDenied: createSwitch("Motion access is denied"),
    noStepSensor: createSwitch("There is no step sensor"),
    liveSteps: createSwitch("Steps count only while the app is open"),
    healthConnect: createSwitch("Steps come from Health Connect"),
    stepsBroken: createSwitch("Reading steps fails"),
    walk: createSwitch(`Walk ${WALK_STEPS} steps`),
  };
  const walks: { at: Date; steps: number }[] = [];
  const watchers = new Set<(steps: number) => void>();
  const permission = {
    isPermitted: async () => !switches.motionDenied.isOn(),
    askPermission: () => Promise.resolve(),
  };

  function walk(steps: number): void {
    walks.push({ at: clock.now(), steps });
    watchers.forEach((watcher) => watcher(steps));
  }

  async function countBetween(start: Date, end: Date): Promise<number> {
    if (switches.stepsBroken.isOn()) throw new Error("Failed to query the pedometer");
    return sum(walks.filter(({ at }) => at >= start && at < end).map(({ steps }) => steps));
  }

  /** As on Android, each subscription's count starts at 1. */
  function watch(listener: (count: number) => void): () => void {
    let count = 0;
    const watcher = (steps: number): void => listener((count += steps));
    watcher(1);
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  }

  switches.walk.subscribe((on) => {
    if (on) walk(WALK_STEPS);
    switches.walk.set(false);
  });

  return {
    switches,
    walk,
    async findSource() {
      if (switches.noStepSensor.isOn()) return null;
      if (switches.liveSteps.isOn()) return { kind: "live", ...permission, watch };
      const kind = switches.healthConnect.isOn() ? "healthConnect" : "phone";
      return { kind, ...permission, countBetween };
    },
  };
}
