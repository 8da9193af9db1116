import type { TileKey, TileLayer, TileLevel } from '@domain/conditions/keys';
import type { Tile, TileVariable } from '@domain/conditions/payloads';
import { getTileBoundsWithMargin } from '@domain/conditions/tileGrid';
import { normalizeLon } from '@domain/geo';
import { clampNumber } from '@domain/numbers';

// Covers the rounding error of coordinates that a source stores as 32-bit floats.
export const COORDINATE_TOLERANCE_DEG = 1e-4;

/**
 * Cell centers lie at `offsetDeg` plus a multiple of `cellSizeDeg`. All tiles of a source share
 * this lattice, so that neighbors agree where their margins overlap.
 */
type TileShape = {
  cellSizeDeg: number;
  offsetDeg?: number;
  timesMs: number[];
  variables: readonly TileVariable[];
};

export type TileLattice = { cellSizesDeg: Record<TileLevel, number>; offsetDeg?: number };

const OCEAN_MODEL_LATTICE: TileLattice = { cellSizesDeg: { detail: 0.08, overview: 0.32 } };
const OCEAN_COLOR_LATTICE: TileLattice = {
  cellSizesDeg: { detail: 1 / 24, overview: 1 / 8 },
  offsetDeg: 1 / 48,
};

/** The cells of a detail tile are the grid points of its layer's primary source. */
export const TILE_LATTICES: Record<TileLayer, TileLattice> = {
  waves: { cellSizesDeg: { detail: 0.25, overview: 0.5 } },
  weather: { cellSizesDeg: { detail: 0.25, overview: 1 } },
  sst: { cellSizesDeg: { detail: 0.01, overview: 0.1 } },
  sstForecast: OCEAN_MODEL_LATTICE,
  chlorophyll: OCEAN_COLOR_LATTICE,
  clarity: OCEAN_COLOR_LATTICE,
  currents: OCEAN_MODEL_LATTICE,
};

/** Like `Tile`, but each axis has its own even spacing and can descend. */
export type SourceGrid = Pick<Tile, 'timesMs' | 'values'> & { lats: number[]; lons: number[] };

/** Creates the tile of `key` with every value missing. */
export function createEmptyTile(key: TileKey, shape: TileShape): Tile {
  const { cellSizeDeg, offsetDeg = 0, timesMs, variables } = shape;
  const { south, west, north, east } = getTileBoundsWithMargin(key, cellSizeDeg);
  const getFirstIndex = (degrees: number) =>
    Math.floor((degrees - offsetDeg + COORDINATE_TOLERANCE_DEG) / cellSizeDeg);
  const getLastIndex = (degrees: number) =>
    Math.ceil((degrees - offsetDeg - COORDINATE_TOLERANCE_DEG) / cellSizeDeg);

  const rowCount = getLastIndex(north) - getFirstIndex(south) + 1;
  const columnCount = getLastIndex(east) - getFirstIndex(west) + 1;
  const valueCount = timesMs.length * rowCount * columnCount;
  return {
    originLat: offsetDeg + getFirstIndex(south) * cellSizeDeg,
    originLon: offsetDeg + getFirstIndex(west) * cellSizeDeg,
    cellSizeDeg,
    rowCount,
    columnCount,
    timesMs,
    values: Object.fromEntries(
      variables.map((variable) => [variable, new Float32Array(valueCount).fill(NaN)]),
    ),
  };
}

/** Returns the ascending cell centers of `tile`. Longitudes are not normalized. */
export function getTileAxes(tile: Tile): { lats: number[]; lons: number[] } {
  const listCenters = (originDeg: number, length: number) =>
    Array.from({ length }, (_, index) => originDeg + index * tile.cellSizeDeg);
  return {
    lats: listCenters(tile.originLat, tile.rowCount),
    lons: listCenters(tile.originLon, tile.columnCount),
  };
}

/**
 * Sets each missing value of `tile` to that of the nearest point of `grid` within its cell, and
 * returns the number of values set. The grid's time steps are written from `firstTimeIndex` on.
 */
export function fillMissingValues(tile: Tile, grid: SourceGrid, firstTimeIndex = 0): number {
  const { lats, lons } = getTileAxes(tile);
  const gridRows = lats.map((lat) => findAxisIndex(grid.lats, lat, tile.cellSizeDeg));
  const gridColumns = lons.map((lon) => findAxisIndex(grid.lons, lon, tile.cellSizeDeg));
  let filledCount = 0;

  for (const [variable, tileValues] of Object.entries(tile.values)) {
    const gridValues = grid.values[variable as TileVariable];
    let tileIndex = firstTimeIndex * tile.rowCount * tile.columnCount;
    for (const timeIndex of grid.timesMs.keys()) {
      for (const row of gridRows) {
        for (const column of gridColumns) {
          const gridIndex = (timeIndex * grid.lats.length + row) * grid.lons.length + column;
          const value = row < 0 || column < 0 ? NaN : (gridValues?.[gridIndex] ?? NaN);
          if (Number.isNaN(tileValues[tileIndex]) && !Number.isNaN(value)) {
            tileValues[tileIndex] = value;
            filledCount++;
          }
          tileIndex++;
        }
      }
    }
  }
  return filledCount;
}

// Returns -1 if no point of `axis` lies in the cell. Differences wrap, so 359° matches -1°.
function findAxisIndex(axis: number[], centerDeg: number, cellSizeDeg: number): number {
  const firstDeg = axis[0]!;
  const lastIndex = axis.length - 1;
  const spacingDeg = lastIndex > 0 ? (axis[lastIndex]! - firstDeg) / lastIndex : cellSizeDeg;
  const unclampedIndex = Math.round(normalizeLon(centerDeg - firstDeg) / spacingDeg);
  const index = clampNumber(unclampedIndex, 0, lastIndex);
  const distanceDeg = Math.abs(normalizeLon(centerDeg - axis[index]!));
  return distanceDeg <= cellSizeDeg / 2 ? index : -1;
}
