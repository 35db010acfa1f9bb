import { shiftDay } from "@/src/features/days/calendar";
import { weightKey } from "@/src/records/weightEntry";
import { saveRecords } from "@/src/storage/records";
import { TODAY } from "./dates";
import { aTotalsEntry } from "./diary";

export const daysAgo = (count) => shiftDay(TODAY, -count);

/** Pairs a list that ends today with its dates. A null is a day with nothing logged. */
function dated(values) {
  return values
    .map((value, index) => [daysAgo(values.length - 1 - index), value])
    .filter(([, value]) => value !== null);
}

/** Logs one entry a day, ending today. */
export function eatDaily(tx, nutrients) {
  const entries = dated(nutrients).map(([date, fields]) => aTotalsEntry({ date, ...fields }));
  return saveRecords(tx, "foodEntry", entries);
}

/** Saves one weight a day, ending today. */
export function weighDaily(tx, kilograms) {
  const weights = dated(kilograms).map(([date, kg]) => ({ ...weightKey(date), kg }));
  return saveRecords(tx, "weightEntry", weights);
}
