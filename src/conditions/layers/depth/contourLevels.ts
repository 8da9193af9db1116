import { formatNumber } from '@domain/text/numberText';
import { METERS_PER_FOOT, type UnitSystem } from '@domain/units';
import type { ValueRange } from '@/ui/charts/chartGeometry';

export type ContourLevel = { depthFt: number; label: string };

/** `series` runs from the most contours to the fewest. */
type ContourUnit = { symbol: string; lengthFt: number; series: number[][] };

const MAX_LEVEL_COUNT = 12;

// With deeper water in view, anglers speak of fathom curves.
const MAX_DEPTH_IN_FEET = 180;

function listMultiples(step: number, first: number, last: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

const FEET: ContourUnit = {
  symbol: 'ft',
  lengthFt: 1,
  series: [
    [3, 6, 12, 18, 24, ...listMultiples(5, 30, 300)],
    [3, 6, 12, 18, ...listMultiples(10, 30, 300)],
    [6, 18, ...listMultiples(30, 30, 300)],
  ],
};

const FATHOMS: ContourUnit = {
  symbol: 'fm',
  lengthFt: 6,
  series: [
    [...listMultiples(2, 2, 98), ...listMultiples(20, 100, 6000)],
    [...listMultiples(5, 5, 45), ...listMultiples(10, 50, 90), ...listMultiples(50, 100, 6000)],
    [5, 10, 15, 20, 25, 30, 40, 50, 70, ...listMultiples(100, 100, 6000)],
    [10, 20, 30, 40, 50, 100, 250, ...listMultiples(250, 500, 6000)],
    [10, 20, 30, 50, 100, ...listMultiples(500, 500, 6000)],
  ],
};

const METERS: ContourUnit = {
  symbol: 'm',
  lengthFt: 1 / METERS_PER_FOOT,
  series: [
    [
      1,
      ...listMultiples(2, 2, 58),
      ...listMultiples(5, 60, 195),
      ...listMultiples(50, 200, 11_000),
    ],
    [
      2,
      ...listMultiples(5, 5, 45),
      ...listMultiples(10, 50, 90),
      ...listMultiples(50, 100, 11_000),
    ],
    [5, 10, 20, 30, 40, 50, 75, 100, 150, ...listMultiples(200, 200, 11_000)],
    [20, 40, 60, 100, 200, ...listMultiples(500, 500, 11_000)],
    [20, 50, 100, 200, ...listMultiples(1000, 1000, 11_000)],
  ],
};

/** Returns the ascending levels of the densest series that does not crowd `visibleRangeFt`. */
export function selectContourLevels(visibleRangeFt: ValueRange, units: UnitSystem): ContourLevel[] {
  const imperialUnit = visibleRangeFt.max <= MAX_DEPTH_IN_FEET ? FEET : FATHOMS;
  const { symbol, lengthFt, series } = units === 'metric' ? METERS : imperialUnit;
  const min = visibleRangeFt.min / lengthFt;
  const max = visibleRangeFt.max / lengthFt;
  const isSparse = (depths: number[]) =>
    depths.filter((depth) => depth >= min && depth <= max).length <= MAX_LEVEL_COUNT;
  // The samples of the visible range can miss a narrow channel.
  return (series.find(isSparse) ?? series.at(-1)!)
    .filter((depth) => depth <= 2 * max)
    .map((depth) => ({ depthFt: depth * lengthFt, label: `${formatNumber(depth)} ${symbol}` }));
}
