import { KJ_PER_KCAL } from "@/src/features/foods/labelUnits";
import { measures } from "@/src/features/numbers/measures";
import { parseNumber } from "@/src/features/numbers/parseNumber";
import type { Separators } from "@/src/ports/region";
import { limits, type Range } from "@/src/records/limits";
import { nutrientKeys, type NutrientKey } from "@/src/records/nutrients";
import type { Table } from "./csvTable";
import type { Skip } from "./skippedRows";

type FigureField = NutrientKey | "weight";

/** `sizes` says how much of the stored unit each of a file's units is. The empty one is unnamed. */
type Scale = { range: Range; sizes: Record<string, number> };

const KJ = 1 / KJ_PER_KCAL;
const LB = measures.lb.size;
const grams: Scale = { range: limits.entryGrams, sizes: { "": 1, g: 1, mg: 0.001 } };

const scales: Record<FigureField, Scale> = {
  kcal: { range: limits.entryKcal, sizes: { "": 1, kcal: 1, cal: 1, kj: KJ } },
  proteinG: grams,
  carbG: grams,
  fatG: grams,
  fibreG: grams,
  sugarG: grams,
  satFatG: grams,
  sodiumMg: { range: limits.entrySodium, sizes: { "": 1, mg: 1, g: 1000 } },
  weight: {
    range: limits.weightKg,
    sizes: {
      kg: 1,
      kgs: 1,
      kilograms: 1,
      lb: LB,
      lbs: LB,
      pounds: LB,
      st: 14 * LB,
      stone: 14 * LB,
    },
  },
};

const UNKNOWN = /^(#?n\/?a|nan|null|[-–—]*)$/i;
/** A sign, digits, an exponent and a unit. */
const FIGURE = /^([-−]?)([^a-z]+)(?:e([+-]?\d+))?([a-z]*)$/;
/** A mark that cannot be setting off thousands. */
const DECIMAL_MARK = /([.,])(?:\d{1,2}|\d{4,})(?![\d.,])/;

export function isUnknown(cell: string): boolean {
  return UNKNOWN.test(cell);
}

export function lacksUnit(cell: string): boolean {
  return FIGURE.exec(cell.toLowerCase())?.[4] === "";
}

/** How to read `1,656`, going by the file's other figures. A mark that stays unclear is empty. */
export function findSeparators({ rows, delimiter }: Table): Separators {
  const marks = new Set<string | undefined>();
  for (const field of [...nutrientKeys, "weight"] as const) {
    for (const { cells } of rows) marks.add(DECIMAL_MARK.exec(cells[field] ?? "")?.[1]);
  }
  // In a re-saved file with decimal commas, `1,656` may still be the app's own thousands.
  if (marks.has(",")) return { decimal: "", group: marks.has(".") ? "" : "." };
  return marks.has(".") || delimiter === ","
    ? { decimal: ".", group: "," }
    : { decimal: "", group: "" };
}

/** A cell in the stored unit. A unit written in the cell overrules `unit`. */
export function readCsvFigure(
  cell: string,
  field: FigureField,
  unit: string,
  separators: Separators,
): number | Skip {
  const { range, sizes } = scales[field];
  const [, minus, digits = "", exponent = "0", ownUnit] = FIGURE.exec(cell.toLowerCase()) ?? [];
  const readings = readingsOf(digits, separators);
  if (readings.length === 0) return { reason: "notNumber", cell };

  const size = sizes[ownUnit || unit];
  if (typeof size !== "number") return { reason: "unknownUnit", cell: ownUnit || unit };

  const [value, otherValue] = readings
    .map((reading) => (minus ? -reading : reading) * 10 ** Number(exponent) * size)
    .filter((reading) => reading >= range.min && reading <= range.max);
  if (value === undefined) return { reason: "outOfRange", cell };
  return otherValue === undefined ? value : { reason: "ambiguousNumber", cell };
}

function readingsOf(digits: string, separators: Separators): number[] {
  const parsed = parseNumber(digits, separators);
  if (parsed.kind === "number") return [parsed.value];
  if (parsed.kind !== "ambiguous") return [];
  return separators.decimal ? [parsed.asDecimal] : [parsed.asDecimal, parsed.asThousands];
}
