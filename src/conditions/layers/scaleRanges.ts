import { normalizeLon } from '@domain/geo';
import { clampNumber, floorToMultiple, interpolateLinear } from '@domain/numbers';
import { convertToDisplay, convertToStored, type UnitSystem } from '@domain/units';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { getFieldCells } from './layerCells';
import type { LayerField } from './layerTypes';
import type { LoadedTile } from './viewTiles';

/** `typical` leaves out a few extremes, so that one cold creek does not flatten the ocean. */
type VisibleRanges = { full: ValueRange; typical: ValueRange };

const SAMPLES_PER_AXIS = 24;
const OUTLIER_FRACTION = 0.02;

// In displayed degrees, so that the limits are round numbers in either unit.
const TEMPERATURE_STEP = 0.5;

// All colors across fewer degrees would make a weak change look like a strong break.
const MIN_FITTED_SPAN_F = 4;

const MIN_DEPTH_LIMIT_FT = 2;
const MIN_DEPTH_RATIO = 4;

const MIN_STOP_DISTANCE = 2;

function listSampleCoordinates(startDeg: number, endDeg: number): number[] {
  return Array.from({ length: SAMPLES_PER_AXIS }, (_, index) =>
    interpolateLinear(startDeg, endDeg, (index + 0.5) / SAMPLES_PER_AXIS),
  );
}

/** Returns undefined if no water in `region` has a value. */
export function measureVisibleRanges(
  field: LayerField,
  tiles: LoadedTile[],
  region: MapRegion,
  timeMs?: number,
): VisibleRanges | undefined {
  const view = getRegionBounds(region);
  const lats = listSampleCoordinates(view.south, view.north);
  const lons = listSampleCoordinates(view.west, view.east).map(normalizeLon);
  const values = tiles.flatMap(({ tile, bounds }) => {
    const { originLat, originLon, cellSizeDeg, columnCount } = tile;
    const cells = getFieldCells(field, tile, timeMs);
    if (!cells) return [];
    const rows = lats
      .filter((lat) => lat >= bounds.south && lat < bounds.north)
      .map((lat) => Math.round((lat - originLat) / cellSizeDeg));
    const columns = lons
      .filter((lon) => lon >= bounds.west && lon < bounds.east)
      .map((lon) => Math.round((lon - originLon) / cellSizeDeg));
    return rows.flatMap((row) => columns.map((column) => cells[row * columnCount + column]!));
  });
  // Drops missing cells, and the land of a depth tile.
  const sorted = Float32Array.from(values.filter((value) => value >= 0)).sort();
  if (sorted.length === 0) return undefined;

  const getRange = (skippedCount: number) => ({
    min: sorted[skippedCount]!,
    max: sorted[sorted.length - 1 - skippedCount]!,
  });
  return { full: getRange(0), typical: getRange(Math.floor(sorted.length * OUTLIER_FRACTION)) };
}

function convertToTemperatureSteps(temperatureF: number, units: UnitSystem): number {
  return Math.round(convertToDisplay('temperature', temperatureF, units) / TEMPERATURE_STEP);
}

function convertFromTemperatureSteps(stepCount: number, units: UnitSystem): number {
  return convertToStored('temperature', stepCount * TEMPERATURE_STEP, units);
}

export function fitSstRange(visibleRangeF: ValueRange, units: UnitSystem): ValueRange {
  const minSteps = convertToTemperatureSteps(visibleRangeF.min, units);
  const maxSteps = convertToTemperatureSteps(visibleRangeF.max, units);
  const minSpan = convertToDisplay('temperatureDifference', MIN_FITTED_SPAN_F, units);
  const missingStepCount = minSpan / TEMPERATURE_STEP - (maxSteps - minSteps);
  // One step covers the rounding.
  const paddingStepCount = Math.max(Math.ceil(missingStepCount / 2), 1);
  return {
    min: convertFromTemperatureSteps(minSteps - paddingStepCount, units),
    max: convertFromTemperatureSteps(maxSteps + paddingStepCount, units),
  };
}

export function listTemperatureStops({ min, max }: ValueRange, units: UnitSystem): number[] {
  const minSteps = convertToTemperatureSteps(min, units);
  const stopCount = convertToTemperatureSteps(max, units) - minSteps + 1;
  return Array.from({ length: stopCount }, (_, index) =>
    convertFromTemperatureSteps(minSteps + index, units),
  );
}

/** The limits are powers of √2, so that a short pan seldom changes the colors. */
export function fitDepthRange(visibleRangeFt: ValueRange): ValueRange {
  const roundDown = (depthFt: number) => 2 ** floorToMultiple(Math.log2(depthFt), 0.5);
  // The margins leave colors for the relief's highlights and shadows.
  const min = Math.max(roundDown(visibleRangeFt.min * 0.75), MIN_DEPTH_LIMIT_FT);
  return { min, max: Math.max(roundDown(visibleRangeFt.max * 2.5), min * MIN_DEPTH_RATIO) };
}

/** Moves one limit to a stop, and the other if that is needed to keep them two stops apart. */
export function moveRangeLimit(
  range: ValueRange,
  limit: keyof ValueRange,
  stops: number[],
  stopIndex: number,
): ValueRange {
  if (limit === 'min') {
    const index = clampNumber(stopIndex, 0, stops.length - 1 - MIN_STOP_DISTANCE);
    return { min: stops[index]!, max: Math.max(range.max, stops[index + MIN_STOP_DISTANCE]!) };
  }
  const index = clampNumber(stopIndex, MIN_STOP_DISTANCE, stops.length - 1);
  return { min: Math.min(range.min, stops[index - MIN_STOP_DISTANCE]!), max: stops[index]! };
}
