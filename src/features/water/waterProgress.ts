import { roundTo } from "@/src/features/numbers/arithmetic";
import type { Formats } from "@/src/features/numbers/formats";

export type WaterProgress = { drunkMl: number; goalMl: number };

/** It reads 100 only once the goal is reached. */
export function waterPercent({ drunkMl, goalMl }: WaterProgress): number {
  const percent = roundTo((drunkMl / goalMl) * 100);
  return drunkMl < goalMl ? Math.min(percent, 99) : percent;
}

/** `750 / 2000 ml` */
export function formatWaterProgress({ drunkMl, goalMl }: WaterProgress, formats: Formats): string {
  return `${formats.figure(drunkMl, formats.volume)} / ${formats.amount(goalMl, formats.volume)}`;
}
