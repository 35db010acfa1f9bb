import { formatNumber } from "@/src/features/numbers/formatNumber";
import type { Formats } from "@/src/features/numbers/formats";
import { toStored, type Measure } from "@/src/features/numbers/measures";
import { parseNumber } from "@/src/features/numbers/parseNumber";
import { t } from "@/src/i18n";
import type { Range } from "@/src/records/limits";

export type FigureRule = {
  measure: Measure;
  /** In the stored metric unit. */
  range: Range;
  /** Refuses zero itself. */
  aboveZero?: boolean;
  /** What the field started with. Left untouched, it comes back exactly, not rounded as shown. */
  initial?: number;
};

export type FigureReading = { value: number } | { problem: string };

/** A typed figure as the metric value to store, or what is wrong with it in the person's units. */
export function readFigure(text: string, rule: FigureRule, formats: Formats): FigureReading {
  const reading = readValue(text, rule, formats);
  if ("problem" in reading) return reading;

  const { range, aboveZero } = rule;
  const tooSmall = reading.value < range.min || (aboveZero && reading.value === 0);
  if (!tooSmall && reading.value <= range.max) return reading;
  return { problem: t(aboveZero ? "form.aboveZero" : "form.between", shownRange(rule, formats)) };
}

/** For live previews, which have to show something while a figure is half typed. */
export function figureOr<Fallback>(
  fallback: Fallback,
  text: string,
  rule: FigureRule,
  formats: Formats,
): number | Fallback {
  const reading = readFigure(text, rule, formats);
  return "value" in reading ? reading.value : fallback;
}

function readValue(
  text: string,
  { measure, initial }: FigureRule,
  formats: Formats,
): FigureReading {
  if (initial !== undefined && text === formats.figure(initial, measure)) return { value: initial };

  const parsed = parseNumber(text, formats.separators);
  if (parsed.kind === "empty") return { problem: t("form.empty") };
  if (parsed.kind === "invalid") {
    return { problem: t("form.notNumber", { example: formatNumber(12.5, formats.separators, 1) }) };
  }
  if (parsed.kind === "ambiguous") {
    // A further zero makes three decimals unambiguous: 1.125 can be typed as 1.1250.
    const decimal = formatNumber(parsed.asDecimal, formats.separators, 3).replace(
      /\D\d{3}$/,
      "$&0",
    );
    return { problem: t("form.ambiguous", { thousands: parsed.asThousands, decimal }) };
  }
  return { value: toStored(parsed.value, measure) };
}

/** Rounded inwards, so that both ends named in a message are accepted. */
function shownRange(
  { measure, range }: FigureRule,
  formats: Formats,
): { min: string; max: string } {
  const step = measure.size / 10 ** measure.shownDecimals;
  return {
    min: formats.figure(Math.ceil(range.min / step) * step, measure),
    max: formats.amount(Math.floor(range.max / step) * step, measure),
  };
}
