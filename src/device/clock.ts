import type { Clock } from "@/src/ports/clock";

export const clock: Clock = { now: () => new Date() };
