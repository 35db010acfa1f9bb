import type { Formats } from "@/src/features/numbers/formats";
import { toShown, type Measure } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";

/** `+0.4 kg` or `−1.2 lb`: the difference between two weights as they are shown. */
export function describeChange(
  fromKg: number,
  toKg: number,
  formats: Formats,
  measure: Measure = formats.weight,
): string {
  const change = toShown(toKg, measure) - toShown(fromKg, measure);
  const amount = formats.amount(Math.abs(change) * measure.size, measure);
  return change === 0 ? amount : t(change > 0 ? "weight.gained" : "weight.lost", { amount });
}
