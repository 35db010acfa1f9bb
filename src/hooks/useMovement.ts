import { countingSince } from "@/src/records/stepSettings";
import { setWantsSteps, wantsSteps } from "@/src/services/steps";
import { useStepStore, type StepStatus } from "@/src/stores/stepStore";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export type Movement = StepStatus & {
  /** It was asked for, and the phone can and may count steps. */
  on: boolean;
};

export function useMovement(): Movement | undefined {
  const { source, problem } = useStepStore();
  const wanted = useStored(["wantsSteps"], [countingSince.key], wantsSteps);
  if (wanted === undefined) return undefined;
  return { source, problem, on: wanted && problem !== "denied" && problem !== "noSensor" };
}

export function useSwitchMovement(): (on: boolean) => Promise<void> {
  const { database, device } = useRuntime();

  async function askPermission(): Promise<void> {
    const source = await device.steps.findSource();
    await source?.askPermission();
  }

  return async (on) => {
    // Once this is saved, the step counter checks the source and reports what is wrong with it.
    if (on) await askPermission().catch(() => undefined);
    await database.write((tx) => setWantsSteps(tx, on));
  };
}
