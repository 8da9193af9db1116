import { listDepthKeys } from '@domain/conditions/depthTiles';
import type { DepthKey } from '@domain/conditions/keys';
import { sampleTile } from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';
import { formatNumber } from '@domain/text/numberText';
import { convertToDisplay, getUnitSymbol, type UnitSystem } from '@domain/units';
import type { EntryLookup } from '../cache/conditionsState';

/** `depthFt` is a whole number of at least 1. Its datum varies, so the tide must not be added. */
export type Depth = { depthFt: number; source: string };

// An overview cell is a mile wide, which is too coarse for one position.
const POSITION_LEVELS = ['fine', 'coarse'] as const;

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_FRACTIONAL_DEPTH_M = 3;

/** Lists the keys that `calculateDepth` reads, finest first. None outside the covered waters. */
export function listPositionDepthKeys({ lat, lon }: Position): DepthKey[] {
  const bounds = { south: lat, west: lon, north: lat, east: lon };
  return POSITION_LEVELS.flatMap((level) => listDepthKeys(level, bounds));
}

function sampleDepthFt(key: DepthKey, position: Position, getEntry: EntryLookup) {
  const entry = getEntry(key);
  return entry && sampleTile(entry.payload, 'depthFt', position);
}

/** Returns the finest key that can have a value: a coarse tile only fills a gap in the fine one. */
export function findRequiredDepthKey(
  position: Position,
  getEntry: EntryLookup,
): DepthKey | undefined {
  return listPositionDepthKeys(position).find(
    (key) => !getEntry(key) || sampleDepthFt(key, position, getEntry) !== undefined,
  );
}

/** Reads the finest tile that has a value. Undefined on land and where no tile has one. */
export function calculateDepth(position: Position, getEntry: EntryLookup): Depth | undefined {
  for (const key of listPositionDepthKeys(position)) {
    const depthFt = sampleDepthFt(key, position, getEntry);
    if (depthFt === undefined) continue;
    if (depthFt <= 0) return undefined;
    return { depthFt: Math.max(Math.round(depthFt), 1), source: getEntry(key)!.source };
  }
  return undefined;
}

/** Returns text such as "62 ft", "1,240 ft" or "19 m", without digits that the model lacks. */
function formatRoundedDepth(depthFt: number, units: UnitSystem): string {
  const depth = convertToDisplay('depth', depthFt, units);
  const fractionDigitCount = units === 'metric' && depth < MAX_FRACTIONAL_DEPTH_M ? 1 : 0;
  const roundedDepth = Number(depth.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return `${formatNumber(roundedDepth, fractionDigitCount)} ${getUnitSymbol('depth', units)}`;
}

/** Returns text such as "about 62 ft". */
export function formatApproximateDepth(depthFt: number, units: UnitSystem): string {
  return `about ${formatRoundedDepth(depthFt, units)}`;
}
