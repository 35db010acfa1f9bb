import { create } from "zustand";
import type { StepSource } from "@/src/ports/steps";

export type StepStatus = {
  source: StepSource | null;
  /** Why steps that were asked for are not being counted. */
  problem: "denied" | "noSensor" | "failed" | null;
};

export const useStepStore = create<StepStatus>(() => ({ source: null, problem: null }));
