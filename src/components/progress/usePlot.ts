import { PixelRatio, useWindowDimensions } from "react-native";
import { space } from "@/constants/theme";
import { formatNumber } from "@/src/features/numbers/formatNumber";
import { valueAxis } from "@/src/features/progress/axes";
import { useFormats } from "@/src/hooks/useFormats";
import type { Range } from "@/src/records/limits";

/** Any larger, and the axes' labels would leave no room for the chart. */
export const LARGEST_LABEL_SCALE = 1.3;

const HEIGHT = 150;
const BAR_SHARE_OF_DAY = 0.68;
const DIGIT_WIDTH = 7.5;
/** The page's gutter, then the card's border and padding. */
const SIDE_MARGIN = space.lg + 1 + space.lg;

/** The area that a chart is drawn in. `min` and `max` are the values at its bottom and top. */
export type Plot = Range & {
  width: number;
  height: number;
  dayWidth: number;
  barWidth: number;
  /** From the top down. */
  valueLabels: string[];
  labelScale: number;
};

/** Fits some days and a range of values, in the unit shown, to the screen's width. */
export function usePlot(dayCount: number, values: Range): Plot {
  const screen = useWindowDimensions();
  const { separators } = useFormats();
  const { min, max, ticks } = valueAxis(values);
  const valueLabels = ticks.map((tick) => formatNumber(tick, separators, 1));
  const labelScale = Math.min(screen.fontScale, LARGEST_LABEL_SCALE);
  // Room for four digits at least, so that the days of one chart line up with the next one's.
  const digits = Math.max(4, ...valueLabels.map((label) => label.length));
  const width = screen.width - 2 * SIDE_MARGIN - space.sm - digits * DIGIT_WIDTH * labelScale;
  const dayWidth = width / dayCount;
  const barWidth = PixelRatio.roundToNearestPixel(dayWidth * BAR_SHARE_OF_DAY);
  return { min, max, width, height: HEIGHT, dayWidth, barWidth, valueLabels, labelScale };
}

/** Bars start at zero. Their axis has a length even if they all end there too. */
export function useBarPlot(dayCount: number, heights: number[]): Plot {
  return usePlot(dayCount, { min: 0, max: Math.max(1, ...heights) });
}
