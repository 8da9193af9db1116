import { DAY_MS, MINUTE_MS } from '../durations';
import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { clampNumber, interpolateLinear } from '../numbers';
import type { Tile, TileVariable } from './payloads';

const MAX_SEA_CELL_DISTANCE_NM = 30;

// Absorbs floating-point error, so that a cell center gets exactly that cell's value.
const CELL_CENTER_TOLERANCE = 1e-6;

// How far a time can be outside a tile's range. Satellite images are days old when published.
const FORECAST_TOLERANCE_MS = 90 * MINUTE_MS;
const OBSERVATION_TOLERANCES_MS: Partial<Record<TileVariable, number>> = {
  sstF: 5 * DAY_MS,
  chlorophyllMgM3: 14 * DAY_MS,
  visibilityFt: 14 * DAY_MS,
  cellAgeDays: 14 * DAY_MS,
  currentEastKt: 14 * DAY_MS,
  currentNorthKt: 14 * DAY_MS,
};

/**
 * Returns `variable` at `position` and `timeMs`, or undefined over land, in a data gap, or outside
 * the tile's area or time range. Omit `timeMs` to read an observed layer whatever its age.
 */
export function sampleTile(
  tile: Tile,
  variable: TileVariable,
  position: Position,
  timeMs?: number,
): number | undefined {
  const steps = findEnclosingSteps(tile, variable, timeMs);
  if (!steps) return undefined;
  const { row, column } = getGridCoordinates(tile, position);
  const readCell = (cellIndex: number) => interpolateSteps(variable, steps, cellIndex);
  const value = calculateMean(variable, (transform) =>
    interpolateCells(tile, row, column, (cellIndex) => transform(readCell(cellIndex))),
  );
  return Number.isNaN(value) ? undefined : value;
}

/**
 * Interpolates bilinearly at the fractional `row` and `column`, giving missing cells no weight.
 * Returns NaN if the cell that contains the point is missing or outside `tile`.
 */
function interpolateCells(
  { rowCount, columnCount }: Tile,
  row: number,
  column: number,
  readCell: (cellIndex: number) => number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (let rowIndex = Math.floor(row); rowIndex < row + 1; rowIndex++) {
    for (let columnIndex = Math.floor(column); columnIndex < column + 1; columnIndex++) {
      const isInTile =
        rowIndex >= 0 && rowIndex < rowCount && columnIndex >= 0 && columnIndex < columnCount;
      const value = isInTile ? readCell(rowIndex * columnCount + columnIndex) : NaN;
      if (Number.isNaN(value)) {
        if (rowIndex === Math.round(row) && columnIndex === Math.round(column)) return NaN;
        continue;
      }
      const weight = (1 - Math.abs(row - rowIndex)) * (1 - Math.abs(column - columnIndex));
      weightedSum += weight * value;
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}

/**
 * Returns every cell of `variable` at `timeMs`, indexed by `rowIndex * columnCount + columnIndex`.
 * On a time step the result is a view of the tile's values; between steps it is interpolated.
 */
export function getTimeSlice(
  tile: Tile,
  variable: TileVariable,
  timeMs?: number,
): Float32Array | undefined {
  const steps = findEnclosingSteps(tile, variable, timeMs);
  if (!steps || steps.previousWeight === 0) return steps?.nextCells;
  return steps.nextCells.map((_, cellIndex) => interpolateSteps(variable, steps, cellIndex));
}

/** Returns the fractional row and column of `position`. Cell centers have integer coordinates. */
export function getGridCoordinates(tile: Tile, position: Position) {
  return {
    row: snapToInteger((position.lat - tile.originLat) / tile.cellSizeDeg),
    column: snapToInteger(normalizeLon(position.lon - tile.originLon) / tile.cellSizeDeg),
  };
}

export function getCellCenter(tile: Tile, rowIndex: number, columnIndex: number): Position {
  return {
    lat: tile.originLat + rowIndex * tile.cellSizeDeg,
    lon: normalizeLon(tile.originLon + columnIndex * tile.cellSizeDeg),
  };
}

export type SeaCell = { position: Position; distanceNm: number };

/**
 * Returns where to sample `variable`: `position` itself if it has a value, otherwise the center of
 * the nearest cell that has one, such as outside a bay that the wave model treats as land.
 */
export function findNearestSeaCell(
  tile: Tile,
  variable: TileVariable,
  position: Position,
  maxDistanceNm = MAX_SEA_CELL_DISTANCE_NM,
): SeaCell | undefined {
  if (sampleTile(tile, variable, position) !== undefined) return { position, distanceNm: 0 };
  const cells = getTimeSlice(tile, variable);
  if (!cells) return undefined;

  const { row, column } = getGridCoordinates(tile, position);
  const columnWidth = Math.cos(position.lat * RADIANS_PER_DEGREE);
  let radiusInRows = maxDistanceNm / NM_PER_DEGREE_LAT / tile.cellSizeDeg;
  let nearest: Position | undefined;
  for (let rowIndex = 0; rowIndex < tile.rowCount; rowIndex++) {
    if (Math.abs(rowIndex - row) > radiusInRows) continue;
    for (let columnIndex = 0; columnIndex < tile.columnCount; columnIndex++) {
      if (Number.isNaN(cells[rowIndex * tile.columnCount + columnIndex])) continue;
      const distanceInRows = Math.hypot(rowIndex - row, (columnIndex - column) * columnWidth);
      if (distanceInRows <= radiusInRows) {
        radiusInRows = distanceInRows;
        nearest = getCellCenter(tile, rowIndex, columnIndex);
      }
    }
  }
  return nearest && { position: nearest, distanceNm: calculateDistanceNm(position, nearest) };
}

/** Wind and waves are reported by `fromDeg`, currents by `towardDeg`, both in degrees true. */
type Velocity = { speedKt: number; fromDeg: number; towardDeg: number };

export function calculateVelocity(eastKt: number, northKt: number): Velocity {
  const towardDeg = calculateDirectionDeg(eastKt, northKt);
  return { speedKt: Math.hypot(eastKt, northKt), fromDeg: (towardDeg + 180) % 360, towardDeg };
}

type VelocityKind = 'wind' | 'current';

/**
 * Returns the reader of each cell's speed at `timeMs`. It interpolates speeds and not components,
 * which cancel where the direction turns and would show a calm during the passage of a front.
 */
function createSpeedReader(tile: Tile, kind: VelocityKind, timeMs?: number) {
  const east = findEnclosingSteps(tile, `${kind}EastKt`, timeMs);
  const north = findEnclosingSteps(tile, `${kind}NorthKt`, timeMs);
  if (!east || !north) return undefined;
  return (cellIndex: number): number => {
    const nextKt = Math.hypot(east.nextCells[cellIndex]!, north.nextCells[cellIndex]!);
    if (east.previousWeight === 0) return nextKt;
    const previousKt = Math.hypot(east.previousCells[cellIndex]!, north.previousCells[cellIndex]!);
    return interpolateLinear(nextKt, previousKt, east.previousWeight);
  };
}

/** Returns the speed in knots of every cell at `timeMs`, like `getTimeSlice`. */
export function getSpeedSlice(
  tile: Tile,
  kind: VelocityKind,
  timeMs?: number,
): Float32Array | undefined {
  const readSpeedKt = createSpeedReader(tile, kind, timeMs);
  const cells = new Float32Array(tile.rowCount * tile.columnCount);
  return readSpeedKt && cells.map((_, cellIndex) => readSpeedKt(cellIndex));
}

/** Samples the wind of a weather tile or the current of a currents tile, like `sampleTile`. */
export function sampleVelocity(
  tile: Tile,
  kind: VelocityKind,
  position: Position,
  timeMs?: number,
): Velocity | undefined {
  const eastKt = sampleTile(tile, `${kind}EastKt`, position, timeMs);
  const northKt = sampleTile(tile, `${kind}NorthKt`, position, timeMs);
  const readSpeedKt = createSpeedReader(tile, kind, timeMs);
  if (eastKt === undefined || northKt === undefined || !readSpeedKt) return undefined;
  const { row, column } = getGridCoordinates(tile, position);
  const speedKt = interpolateCells(tile, row, column, readSpeedKt);
  return { ...calculateVelocity(eastKt, northKt), speedKt };
}

// A wave height of 0 with a period of 0 is a fill value, and would otherwise read as a flat calm.
const getValidValues = memoizeByIdentity(({ values }: Tile): Tile['values'] => {
  const { waveHeightFt, wavePeriodS, waveFromDeg } = values;
  if (!waveHeightFt || !wavePeriodS?.includes(0)) return values;
  const maskFillValue = (value: number, index: number) =>
    waveHeightFt[index] === 0 && wavePeriodS[index] === 0 ? NaN : value;
  return {
    waveHeightFt: waveHeightFt.map(maskFillValue),
    wavePeriodS: wavePeriodS.map(maskFillValue),
    waveFromDeg: waveFromDeg?.map(maskFillValue),
  };
});

type EnclosingSteps = {
  previousCells: Float32Array;
  nextCells: Float32Array;
  previousWeight: number;
};

function findEnclosingSteps(
  tile: Tile,
  variable: TileVariable,
  timeMs = tile.timesMs[0]!,
): EnclosingSteps | undefined {
  const { timesMs } = tile;
  const values = getValidValues(tile)[variable];
  const clampedMs = clampNumber(timeMs, timesMs[0]!, timesMs[timesMs.length - 1]!);
  const isObserved = timesMs.length === 1;
  const toleranceMs = (isObserved && OBSERVATION_TOLERANCES_MS[variable]) || FORECAST_TOLERANCE_MS;
  if (!values || !(Math.abs(timeMs - clampedMs) <= toleranceMs)) return undefined;

  const cellCount = tile.rowCount * tile.columnCount;
  const nextIndex = timesMs.findIndex((stepMs) => stepMs >= clampedMs);
  const nextMs = timesMs[nextIndex]!;
  const nextCells = values.subarray(nextIndex * cellCount, (nextIndex + 1) * cellCount);
  if (nextMs === clampedMs) return { previousCells: nextCells, nextCells, previousWeight: 0 };
  return {
    previousCells: values.subarray((nextIndex - 1) * cellCount, nextIndex * cellCount),
    nextCells,
    previousWeight: (nextMs - clampedMs) / (nextMs - timesMs[nextIndex - 1]!),
  };
}

function interpolateSteps(variable: TileVariable, steps: EnclosingSteps, cellIndex: number) {
  const { previousCells, nextCells, previousWeight } = steps;
  if (previousWeight === 0) return nextCells[cellIndex]!;
  return calculateMean(variable, (transform) =>
    interpolateLinear(
      transform(nextCells[cellIndex]!),
      transform(previousCells[cellIndex]!),
      previousWeight,
    ),
  );
}

type Transform = (value: number) => number;

/**
 * `averageSamples` returns the weighted mean of its samples after `transform`. Directions are
 * averaged as unit vectors: the mean of 350° and 10° is 0°.
 */
function calculateMean(variable: TileVariable, averageSamples: (transform: Transform) => number) {
  if (variable !== 'waveFromDeg') return averageSamples((value) => value);
  return calculateDirectionDeg(
    averageSamples((degrees) => Math.sin(degrees * RADIANS_PER_DEGREE)),
    averageSamples((degrees) => Math.cos(degrees * RADIANS_PER_DEGREE)),
  );
}

function calculateDirectionDeg(east: number, north: number): number {
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

function snapToInteger(value: number): number {
  const nearest = Math.round(value);
  return Math.abs(value - nearest) < CELL_CENTER_TOLERANCE ? nearest : value;
}
