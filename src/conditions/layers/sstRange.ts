import { getGridCoordinates } from '@domain/conditions/tileSampling';
import { normalizeLon } from '@domain/geo';
import { convertToDisplay, convertToStored, type UnitSystem } from '@domain/units';
import type { MapRegion } from '@/services/mapView';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { findTileAt, getLoadedBounds, type LoadedTile } from './viewTiles';

/** In displayed degrees, so that the limits are round numbers in either unit. */
export const RANGE_STEP = 0.5;
const MIN_RANGE_SPAN = 1;

const SAMPLES_PER_AXIS = 32;

// The share of samples ignored at each end, so that one cold creek does not flatten the ocean.
const OUTLIER_FRACTION = 0.02;

function listVisibleTemperaturesF(tiles: LoadedTile[], region: MapRegion): number[] {
  const { south, west, north, east } = getLoadedBounds(region);
  const temperaturesF: number[] = [];
  for (let y = 0.5; y < SAMPLES_PER_AXIS; y++) {
    for (let x = 0.5; x < SAMPLES_PER_AXIS; x++) {
      const position = {
        lat: south + ((north - south) * y) / SAMPLES_PER_AXIS,
        lon: normalizeLon(west + ((east - west) * x) / SAMPLES_PER_AXIS),
      };
      const tile = findTileAt(tiles, position);
      if (!tile?.values.sstF) continue;
      const { row, column } = getGridCoordinates(tile, position);
      temperaturesF.push(
        tile.values.sstF[Math.round(row) * tile.columnCount + Math.round(column)]!,
      );
    }
  }
  return temperaturesF.filter(Number.isFinite);
}

export function convertRangeToDisplay({ min, max }: ValueRange, units: UnitSystem): ValueRange {
  const convertLimit = (limitF: number) =>
    Math.round(convertToDisplay('temperature', limitF, units) / RANGE_STEP) * RANGE_STEP;
  return { min: convertLimit(min), max: convertLimit(max) };
}

export function convertRangeToStored({ min, max }: ValueRange, units: UnitSystem): ValueRange {
  const convertLimit = (limit: number) => convertToStored('temperature', limit, units);
  return { min: convertLimit(min), max: convertLimit(max) };
}

/** Returns the range of the water in `region`, in °F, or undefined if it has no water. */
export function fitSstRange(
  tiles: LoadedTile[],
  region: MapRegion,
  units: UnitSystem,
): ValueRange | undefined {
  const sortedF = Float32Array.from(listVisibleTemperaturesF(tiles, region)).sort();
  if (sortedF.length === 0) return undefined;

  const outlierCount = Math.floor(sortedF.length * OUTLIER_FRACTION);
  const rangeF = { min: sortedF[outlierCount]!, max: sortedF[sortedF.length - 1 - outlierCount]! };
  const { min, max } = convertRangeToDisplay(rangeF, units);
  // The padding covers the rounding, and gives uniform water a range.
  return convertRangeToStored({ min: min - RANGE_STEP, max: max + RANGE_STEP }, units);
}

/** Moves one limit of a displayed range, and the other if that is needed to stay 1° apart. */
export function moveRangeLimit(
  range: ValueRange,
  limit: keyof ValueRange,
  value: number,
): ValueRange {
  return limit === 'min'
    ? { min: value, max: Math.max(range.max, value + MIN_RANGE_SPAN) }
    : { min: Math.min(range.min, value - MIN_RANGE_SPAN), max: value };
}
