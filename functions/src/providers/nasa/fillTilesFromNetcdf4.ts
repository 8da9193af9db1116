import type { Dataset, File as Hdf5File } from 'h5wasm/node';

import { groupItems } from '@domain/arrays';
import { getCacheId } from '@domain/conditions/keys';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';

import {
  clipBounds,
  convertImageValues,
  fillMissingValues,
  type ImageField,
  type KeyedTile,
  type SourceGrid,
} from '../tiles/tileBuilder';

// Two cells of the coarsest tile.
const MARGIN_DEG = 0.25;

const WORLD = { south: -90, west: -180, north: 90, east: 180 };

/** `end` is exclusive. */
type IndexRange = [start: number, end: number];

/**
 * Sets the missing values of `tiles` from an image with the axes [time], `lat` and `lon`. It reads
 * one overview square at a time: a global image does not fit in memory, and one read for each tile
 * would inflate the same chunks many times.
 */
export function fillTilesFromNetcdf4(tiles: KeyedTile[], file: Hdf5File, field: ImageField): void {
  const lats = Array.from(readValues(file, 'lat', [[]]));
  const lons = Array.from(readValues(file, 'lon', [[]]));
  const getOverviewKey = ({ key }: KeyedTile) =>
    getTileKey(key.layer, 'overview', { lat: key.south, lon: key.west });

  for (const group of groupItems(tiles, (item) => getCacheId(getOverviewKey(item))).values()) {
    for (const bounds of clipBounds(getTileBounds(getOverviewKey(group[0])), WORLD, MARGIN_DEG)) {
      const rows = findIndexRange(lats, bounds.south, bounds.north);
      const columns = findIndexRange(lons, bounds.west, bounds.east);
      if (!rows || !columns) continue;
      const grid: SourceGrid = {
        lats: lats.slice(...rows),
        lons: lons.slice(...columns),
        values: convertImageValues(field, (name) => readValues(file, name, [rows, columns])),
      };
      for (const { tile } of group) fillMissingValues(tile, grid);
    }
  }
}

function findIndexRange(axis: number[], minDeg: number, maxDeg: number): IndexRange | undefined {
  const isInRange = (degrees: number) => degrees >= minDeg && degrees <= maxDeg;
  const start = axis.findIndex(isInRange);
  return start < 0 ? undefined : [start, axis.findLastIndex(isInRange) + 1];
}

/** Reads `ranges` of the last axes of a variable, unpacked and with NaN for its fill value. */
function readValues(file: Hdf5File, name: string, ranges: (IndexRange | [])[]): Float32Array {
  const dataset = file.get(name) as Dataset | null;
  if (!dataset?.shape) throw new Error(`NetCDF file has no variable ${name}`);
  const { _FillValue, scale_factor, add_offset } = dataset.attrs;
  // `Number` unwraps an attribute that is stored as a one-element array.
  const fillValue = Number(_FillValue?.value ?? NaN);
  const scale = Number(scale_factor?.value ?? 1);
  const offset = Number(add_offset?.value ?? 0);

  const timeRanges = dataset.shape.slice(ranges.length).map((): IndexRange => [0, 1]);
  const values = new Float32Array(dataset.slice([...timeRanges, ...ranges]) as ArrayLike<number>);
  return values.map((value) => (value === fillValue ? NaN : value * scale + offset));
}
