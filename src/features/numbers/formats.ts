import { format } from "date-fns/format";
import type { Region, Separators } from "@/src/ports/region";
import type { UnitSystem } from "@/src/records/profile";
import { formatNumber } from "./formatNumber";
import { measures, toShown, type Measure } from "./measures";

/** How figures read for this person: their units, with their phone's separators and clock. */
export type Formats = {
  units: UnitSystem;
  separators: Separators;
  weight: Measure;
  volume: Measure;
  /** A stored value without its unit, `16.9`. An unknown one is empty. */
  figure: (stored: number | undefined, measure?: Measure) => string;
  /** A stored value with its unit, `16.9 fl oz`. */
  amount: (stored: number, measure: Measure) => string;
  time: (moment: Date) => string;
};

export function createFormats(units: UnitSystem, { separators, uses24HourClock }: Region): Formats {
  const figure: Formats["figure"] = (stored, measure = measures.count) =>
    stored === undefined
      ? ""
      : formatNumber(toShown(stored, measure), separators, measure.shownDecimals);
  return {
    units,
    separators,
    weight: units === "metric" ? measures.kg : measures.lb,
    volume: units === "metric" ? measures.ml : measures.flOz,
    figure,
    amount: (stored, measure) => `${figure(stored, measure)} ${measure.unit}`.trim(),
    time: (moment) => format(moment, uses24HourClock ? "HH:mm" : "h:mm a"),
  };
}
