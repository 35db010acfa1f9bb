import type { Separators } from "@/src/ports/region";
import { roundTo } from "./arithmetic";

/** At most `decimals` places, with no trailing zeros. Digits are grouped from 10,000 up. */
export function formatNumber(value: number, separators: Separators, decimals = 0): string {
  const rounded = roundTo(value, decimals);
  const [whole = "", fraction] = String(rounded).split(".");
  const grouped =
    Math.abs(rounded) < 10_000 ? whole : whole.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fraction ? `${grouped}${separators.decimal}${fraction}` : grouped;
}
