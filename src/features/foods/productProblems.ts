import { kcalPerGram } from "@/src/features/goals/macros";
import { macroKeys, nutrientKeys, per100Schema, type NutrientKey } from "@/src/records/nutrients";
import type { ProductLabel } from "./productLabel";

/** Why a product cannot be logged as it is. */
export type Problem =
  | { kind: "missing" | "impossible"; nutrients: NutrientKey[] }
  | { kind: "noName" | "noFigures" | "preparedOnly" | Contradiction };

type Contradiction = "overfull" | "kj" | "macros" | "sugar" | "satFat" | "salt";

const requiredKeys = ["kcal", ...macroKeys] as const;

/** Labels round their figures, often for a small serving, so every comparison has some slack. */
const MOST_GRAMS_IN_100 = 105;
const PART_SLACK_G = 1;
const kjSlack = (kcal: number): number => 5 + 0.1 * kcal;
const macroSlack = (kcal: number): number => 10 + 0.15 * kcal;
const sodiumSlack = (mg: number): number => 40 + 0.15 * mg;

/** 7 kcal a gram, at 0.79 g a millilitre. */
const KCAL_PER_ALCOHOL_PERCENT = 5.5;

function differ(
  figure: number | undefined,
  other: number | undefined,
  slack: (figure: number) => number,
): boolean {
  return figure !== undefined && other !== undefined && Math.abs(figure - other) > slack(figure);
}

function exceeds(part: number | undefined, whole: number | undefined): boolean {
  return part !== undefined && whole !== undefined && part > whole + PART_SLACK_G;
}

function isOverfull({ per100 }: ProductLabel): boolean {
  const { proteinG = 0, carbG = 0, fatG = 0, fibreG = 0 } = per100;
  return proteinG + fatG + Math.max(carbG, fibreG) > MOST_GRAMS_IN_100;
}

/**
 * The macros allow a range of energy. American carbs include fibre, which may count for nothing,
 * as may polyols. European carbs leave fibre out, and it adds 2 kcal a gram.
 */
function energyDefiesMacros({ per100, alcoholPercent = 0, polyolsG = 0 }: ProductLabel): boolean {
  const { kcal, proteinG, carbG, fatG, fibreG = 0 } = per100;
  if (kcal === undefined || proteinG === undefined || carbG === undefined || fatG === undefined)
    return false;
  const besideCarbs =
    proteinG * kcalPerGram.proteinG +
    fatG * kcalPerGram.fatG +
    alcoholPercent * KCAL_PER_ALCOHOL_PERCENT;
  const least = besideCarbs + Math.max(carbG - fibreG - polyolsG, 0) * kcalPerGram.carbG;
  const most = besideCarbs + carbG * kcalPerGram.carbG + fibreG * 2;
  return kcal < least - macroSlack(kcal) || kcal > most + macroSlack(kcal);
}

function contradictionsIn(label: ProductLabel): Problem[] {
  const { per100 } = label;
  const checks: [Contradiction, boolean][] = [
    ["overfull", isOverfull(label)],
    ["kj", differ(per100.kcal, label.kcalByKj, kjSlack)],
    ["macros", energyDefiesMacros(label)],
    ["sugar", exceeds(per100.sugarG, per100.carbG)],
    ["satFat", exceeds(per100.satFatG, per100.fatG)],
    ["salt", differ(per100.sodiumMg, label.sodiumMgBySalt, sodiumSlack)],
  ];
  return checks.filter(([, found]) => found).map(([kind]) => ({ kind }));
}

export function problemsOf(label: ProductLabel): Problem[] {
  const { per100 } = label;
  const missing = requiredKeys.filter((key) => per100[key] === undefined);
  if (missing.length === requiredKeys.length)
    return [{ kind: label.hasPreparedFigures ? "preparedOnly" : "noFigures" }];

  const impossible = nutrientKeys.filter(
    (key) => per100[key] !== undefined && !per100Schema.shape[key].safeParse(per100[key]).success,
  );
  const problems: Problem[] = [];
  if (missing.length > 0) problems.push({ kind: "missing", nutrients: missing });
  // An impossible figure contradicts the others too, which would only say the same again.
  if (impossible.length > 0) problems.push({ kind: "impossible", nutrients: impossible });
  else problems.push(...contradictionsIn(label));
  return problems;
}
