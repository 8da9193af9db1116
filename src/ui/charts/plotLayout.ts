import { formatNumber } from '@domain/text/numberText';
import {
  calculateRange,
  calculateTicks,
  createScale,
  type ChartPoint,
  type Scale,
} from './chartGeometry';
import { estimateLabelWidth, LABEL_HEIGHT } from './chartLabels';

/** The height of one label and its gap from the point or edge that it describes. */
export const LABEL_SPACE = LABEL_HEIGHT + 6;
const DOT_CLEARANCE = 6;

/** The data area of a line chart, in pixels. */
export type Plot = {
  chartWidth: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: Scale;
  scaleY: Scale;
  yTicks: { y: number; label: string }[];
  containsX(x: number): boolean;
};

type PlotOptions = {
  width: number;
  height: number;
  includesZero: boolean;
  hasMarkerLabels: boolean;
};

/** Returns null if no point has a value. */
export function calculatePlot(points: readonly ChartPoint[], options: PlotOptions): Plot | null {
  const xRange = calculateRange(points.map(({ x }) => x));
  const yRange = calculateRange(points.map(({ y }) => y));
  if (!xRange || !yRange) return null;

  const rangeWithZero = { min: Math.min(yRange.min, 0), max: Math.max(yRange.max, 0) };
  const tickValues = calculateTicks(options.includesZero ? rangeWithZero : yRange);
  const yTicks = tickValues.map((y) => ({ y, label: formatNumber(y, 2) }));
  const left = Math.max(...yTicks.map(({ label }) => estimateLabelWidth(label)));
  const right = options.width - DOT_CLEARANCE;
  const top = LABEL_SPACE;
  const bottom = options.height - LABEL_SPACE;
  const labelInset = options.hasMarkerLabels ? LABEL_SPACE : 0;

  return {
    chartWidth: options.width,
    left,
    right,
    top,
    bottom,
    scaleX: createScale(xRange, left, right),
    scaleY: createScale(
      calculateRange(tickValues) ?? yRange,
      bottom - labelInset,
      top + labelInset,
    ),
    yTicks,
    containsX: (x) => x >= xRange.min && x <= xRange.max,
  };
}
