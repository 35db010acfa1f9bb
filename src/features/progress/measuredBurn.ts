import { roundTo } from "@/src/features/numbers/arithmetic";
import { completeTotals, type ProgressDay } from "./progressDays";
import { fitLine, mean, meanError, slopeError } from "./statistics";

export const BURN_DAYS = 28;

export const evidenceKeys = ["loggedDays", "weighIns", "daysSpanned"] as const;
export type Evidence = Record<(typeof evidenceKeys)[number], number>;
export const neededEvidence: Evidence = { loggedDays: 20, weighIns: 12, daysSpanned: 21 };

const KCAL_PER_KG = 7700;
const STANDARD_ERRORS = 2;
/** The 7700 is itself approximate, so even weigh-ins on a perfect line give a range. */
const NARROWEST_MARGIN_KCAL = 50;
/** Past either of these, a mistyped weight or half-logged days are the likelier cause. */
const WIDEST_MARGIN_KCAL = 800;
const LOWEST_BURN_KCAL = 800;

export type MeasuredBurn = {
  kcal: number;
  marginKcal: number;
  intakeKcal: number;
  kgPerWeek: number;
};

export type Burn =
  | { state: "waiting"; evidence: Evidence }
  | { state: "implausible" }
  | ({ state: "measured" } & MeasuredBurn);

/** The daily burn that explains intake and weight together. `history` ends today. */
export function measureBurn(history: ProgressDay[]): Burn {
  // Today's food is unfinished, but its weigh-in shows the effect of yesterday's.
  const days = history.slice(-(BURN_DAYS + 1));
  const intakes = completeTotals(days, "kcal");
  const weighIns = days.flatMap(({ weightKg }, x) => (weightKg ? [{ x, y: weightKg }] : []));

  const evidence: Evidence = {
    loggedDays: intakes.length,
    weighIns: weighIns.length,
    daysSpanned: (weighIns.at(-1)?.x ?? 0) - (weighIns[0]?.x ?? 0),
  };
  if (evidenceKeys.some((key) => evidence[key] < neededEvidence[key])) {
    return { state: "waiting", evidence };
  }

  const intakeKcal = mean(intakes);
  const kgPerDay = fitLine(weighIns).slope;
  const kcal = toTens(intakeKcal - kgPerDay * KCAL_PER_KG);
  const error = Math.hypot(slopeError(weighIns) * KCAL_PER_KG, meanError(intakes, BURN_DAYS));
  const marginKcal = toTens(Math.max(STANDARD_ERRORS * error, NARROWEST_MARGIN_KCAL));
  if (kcal < LOWEST_BURN_KCAL || marginKcal > WIDEST_MARGIN_KCAL) {
    return { state: "implausible" };
  }
  return { state: "measured", kcal, marginKcal, intakeKcal, kgPerWeek: kgPerDay * 7 };
}

function toTens(kcal: number): number {
  return roundTo(kcal / 10) * 10;
}
