import type { StepsPort } from "@/src/ports/steps";

export const steps: StepsPort = {};
