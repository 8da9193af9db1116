import { listCoveredTileKeys } from '@domain/conditions/coverage';
import type { TileKey, TileLayer, TileLevel } from '@domain/conditions/keys';
import { TILE_VARIABLES, type Tile, type TileVariable } from '@domain/conditions/payloads';
import { getTileBoundsWithMargin } from '@domain/conditions/tileGrid';
import { normalizeLon, type Bounds } from '@domain/geo';
import { clampNumber } from '@domain/numbers';

// Covers the rounding error of coordinates that a source stores as 32-bit floats.
const COORDINATE_TOLERANCE_DEG = 1e-4;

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

export const OCEAN_MODEL_LATTICE: TileLattice = { cellSizesDeg: { detail: 0.08, overview: 0.32 } };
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

/** Like one time step of a `Tile`, but each axis has its own even spacing and can descend. */
export type SourceGrid = { lats: number[]; lons: number[]; values: Tile['values'] };

export type KeyedTile = { key: TileKey; tile: Tile };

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

/** Creates each tile of `layer` that overlaps `areas`, with the variables that a source supplies. */
export function createEmptyTiles(
  layer: TileLayer,
  areas: readonly Bounds[],
  timesMs: number[],
  { cellSizesDeg, offsetDeg } = TILE_LATTICES[layer],
): KeyedTile[] {
  const variables = TILE_VARIABLES[layer].filter((variable) => variable !== 'cellAgeDays');
  return listCoveredTileKeys(layer, areas).map((key) => {
    const cellSizeDeg = cellSizesDeg[key.level];
    return { key, tile: createEmptyTile(key, { cellSizeDeg, offsetDeg, timesMs, variables }) };
  });
}

export function listCoordinates(firstDeg: number, stepDeg: number, length: number): number[] {
  return Array.from({ length }, (_, index) => firstDeg + index * stepDeg);
}

/** Returns the ascending cell centers of `tile`. Longitudes are not normalized. */
export function getTileAxes(tile: Tile): { lats: number[]; lons: number[] } {
  return {
    lats: listCoordinates(tile.originLat, tile.cellSizeDeg, tile.rowCount),
    lons: listCoordinates(tile.originLon, tile.cellSizeDeg, tile.columnCount),
  };
}

/**
 * Returns the parts of `bounds` plus `marginDeg` that lie in `extent`, in the longitudes of
 * `extent`. A margin across the antimeridian gives a second part.
 */
export function clipBounds(bounds: Bounds, extent: Bounds, marginDeg = 0): Bounds[] {
  return [0, -360, 360]
    .map((shiftDeg) => ({
      south: Math.max(bounds.south - marginDeg, extent.south),
      west: Math.max(bounds.west - marginDeg + shiftDeg, extent.west),
      north: Math.min(bounds.north + marginDeg, extent.north),
      east: Math.min(bounds.east + marginDeg + shiftDeg, extent.east),
    }))
    .filter(({ south, west, north, east }) => south < north && west < east);
}

/** Sets each missing value of `tile` at `timeIndex` to that of the nearest point of `grid`. */
export function fillMissingValues(tile: Tile, grid: SourceGrid, timeIndex = 0): void {
  const { cellSizeDeg, rowCount, columnCount } = tile;
  const { lats, lons } = getTileAxes(tile);
  const gridRows = lats.map((lat) => findAxisIndex(grid.lats, lat, cellSizeDeg));
  const gridColumns = lons.map((lon) => findAxisIndex(grid.lons, lon, cellSizeDeg));

  for (const [variable, tileValues] of Object.entries(tile.values)) {
    const gridValues = grid.values[variable as TileVariable];
    if (!gridValues) continue;
    gridRows.forEach((gridRow, rowIndex) => {
      if (gridRow < 0) return;
      const rowStart = (timeIndex * rowCount + rowIndex) * columnCount;
      gridColumns.forEach((gridColumn, columnIndex) => {
        if (gridColumn < 0 || !Number.isNaN(tileValues[rowStart + columnIndex])) return;
        tileValues[rowStart + columnIndex] = gridValues[gridRow * grid.lons.length + gridColumn]!;
      });
    });
  }
}

// Returns -1 if the cell is beyond the ends of `axis`. Differences wrap, so 359° matches -1°.
function findAxisIndex(axis: number[], centerDeg: number, cellSizeDeg: number): number {
  const lastIndex = axis.length - 1;
  const spanDeg = axis[lastIndex]! - axis[0]!;
  const spacingDeg = lastIndex > 0 ? spanDeg / lastIndex : cellSizeDeg;
  // Measured from the middle, so that an axis can span more than 180°.
  const offsetDeg = spanDeg / 2 + normalizeLon(centerDeg - axis[0]! - spanDeg / 2);
  // The tolerance makes every cell that is midway between two points select the same side.
  const index = clampNumber(
    Math.round((offsetDeg + COORDINATE_TOLERANCE_DEG) / spacingDeg),
    0,
    lastIndex,
  );
  const distanceDeg = Math.abs(normalizeLon(centerDeg - axis[index]!));
  const maxDistanceDeg = Math.max(cellSizeDeg, Math.abs(spacingDeg)) / 2;
  return distanceDeg <= maxDistanceDeg + COORDINATE_TOLERANCE_DEG ? index : -1;
}

const GHRSST_LAND_FLAG = 2;

/** The variable of a satellite file that supplies `layer`. */
export type ImageField = {
  layer: 'sst' | 'chlorophyll' | 'clarity';
  name: string;
  /** Name of a GHRSST mask variable. MUR has temperatures in some of the cells that it flags as land. */
  landMaskName?: string;
  convertValue?: (sourceValue: number) => number;
};

/** Returns `field` in tile units, with NaN on land. `readVariable` gives NaN for a fill value. */
export function convertImageValues(
  { layer, name, landMaskName, convertValue }: ImageField,
  readVariable: (name: string) => Float32Array,
): Tile['values'] {
  const landMask = landMaskName ? readVariable(landMaskName) : undefined;
  const values = readVariable(name).map((value, index) => {
    if (landMask && landMask[index]! & GHRSST_LAND_FLAG) return NaN;
    return convertValue ? convertValue(value) : value;
  });
  return { [TILE_VARIABLES[layer][0]]: values };
}
