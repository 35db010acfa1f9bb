import type { Range } from "@/src/records/limits";

/** Rounds as on paper: 1.005 gives 1.01, though its binary form is a hair under. */
export function roundTo(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(14))) / scale;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** How full a bar or ring is, from 0 to 1. */
export function fillOf(value: number, target: number): number {
  return value <= 0 ? 0 : Math.min(value / target, 1);
}

/** Each part's share in whole percent. They total 100, unless all parts are zero. */
export function wholePercents(parts: readonly number[]): number[] {
  const total = sum(parts);
  if (total === 0) return parts.map(() => 0);
  const exact = parts.map((part) => (part / total) * 100);
  const spare = 100 - sum(exact.map(Math.floor));
  const roundedUp = exact
    .map((percent, index) => ({ index, remainder: percent % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, spare)
    .map(({ index }) => index);
  return exact.map((percent, index) => Math.floor(percent) + (roundedUp.includes(index) ? 1 : 0));
}
