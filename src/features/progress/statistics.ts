import { sum } from "@/src/features/numbers/arithmetic";

export type Point = { x: number; y: number };

export type Line = { slope: number; at: (x: number) => number };

export function mean(values: number[]): number {
  return sum(values) / values.length;
}

function squaredDeviations(values: number[]): number {
  const middle = mean(values);
  return sum(values.map((value) => (value - middle) ** 2));
}

/** The least-squares line. `pullOf` says how much each point counts. One point gives a level line. */
export function fitLine(points: Point[], pullOf: (point: Point) => number = () => 1): Line {
  const totalPull = sum(points.map(pullOf));
  const meanOf = (valueOf: (point: Point) => number): number =>
    sum(points.map((point) => pullOf(point) * valueOf(point))) / totalPull;

  const middleX = meanOf(({ x }) => x);
  const middleY = meanOf(({ y }) => y);
  const covariance = meanOf(({ x, y }) => (x - middleX) * (y - middleY));
  const slope = points.length > 1 ? covariance / meanOf(({ x }) => (x - middleX) ** 2) : 0;
  return { slope, at: (x) => middleY + slope * (x - middleX) };
}

/** The standard error of the least-squares slope through three or more points. */
export function slopeError(points: Point[]): number {
  const line = fitLine(points);
  const variance = sum(points.map(({ x, y }) => (y - line.at(x)) ** 2)) / (points.length - 2);
  return Math.sqrt(variance / squaredDeviations(points.map(({ x }) => x)));
}

/** The standard error of a sample's mean. It is zero if the sample is the whole population. */
export function meanError(sample: number[], populationSize: number): number {
  const variance = squaredDeviations(sample) / (sample.length - 1);
  return Math.sqrt((variance / sample.length) * (1 - sample.length / populationSize));
}
