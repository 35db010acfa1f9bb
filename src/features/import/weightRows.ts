import { measures, toStored } from "@/src/features/numbers/measures";
import type { Separators } from "@/src/ports/region";
import { isUnknown, lacksUnit, readCsvFigure } from "./csvFigures";
import { keyword, type Header } from "./csvHeader";
import type { Row } from "./csvTable";
import type { Skip } from "./skippedRows";

export const weightUnits = ["kg", "lb"] as const;
export type WeightUnit = (typeof weightUnits)[number];

/** Cronometer adds where a weight came from: `Weight (Google Fit)`. */
const WEIGHT_METRIC = /^weight( ?\(.*\))?$/;

/** Files of weights also hold steps, sleep and other measurements. */
export function holdsWeight({ cells: { metric = "weight", weight = "" } }: Row): boolean {
  return WEIGHT_METRIC.test(keyword(metric)) && !isUnknown(weight);
}

function namedUnit({ cells }: Row, { columns }: Header): string | undefined {
  return keyword(cells.unit ?? "") || columns.weight?.unit;
}

/** The first weight whose unit the file names nowhere. */
export function findUnitless(rows: Row[], header: Header): string | undefined {
  return rows.find((row) => !namedUnit(row, header) && lacksUnit(row.cells.weight ?? ""))?.cells
    .weight;
}

export function readWeightRow(
  row: Row,
  header: Header,
  separators: Separators,
  answeredUnit?: WeightUnit,
): { kg: number } | Skip {
  const unit = namedUnit(row, header) || (answeredUnit ?? "");
  const kg = readCsvFigure(row.cells.weight ?? "", "weight", unit, separators);
  return typeof kg === "number" ? { kg: toStored(kg, measures.kg) } : kg;
}
