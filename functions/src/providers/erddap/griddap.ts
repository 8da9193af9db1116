import { z } from 'zod';

import type { TileKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { getTileBounds } from '@domain/conditions/tileGrid';
import { SECOND_MS } from '@domain/durations';

import type { HttpClient } from '../httpClient';
import {
  COORDINATE_TOLERANCE_DEG,
  createEmptyTile,
  fillMissingValues,
  getTileAxes,
  type SourceGrid,
} from '../tiles/tileBuilder';
import type { Dataset } from './dataset';
import { parseNetcdfGrid } from './parseNetcdfGrid';

const timeAxisSchema = z.object({
  table: z.object({ rows: z.array(z.tuple([z.iso.datetime()])) }),
});

export function coversTile({ coverage }: Dataset, key: TileKey): boolean {
  const { south, west, north, east } = getTileBounds(key);
  return (
    south < coverage.north && north > coverage.south && west < coverage.east && east > coverage.west
  );
}

/** Creates an empty tile on the grid of `dataset`. */
export function createDatasetTile(dataset: Dataset, key: TileKey, timesMs: number[]): Tile {
  return createEmptyTile(key, {
    cellSizeDeg: dataset.spacingDeg * dataset.strides[key.level],
    offsetDeg: dataset.offsetDeg,
    timesMs,
    variables: dataset.fields.map((field) => field.variable),
  });
}

export function formatTimeValue(timeMs: number): string {
  return `(${new Date(timeMs).toISOString().replace('.000', '')})`;
}

/** Fetches the tile of `key` for `timeRange`, a griddap constraint such as `(last)`. */
export async function fetchDatasetTile(
  httpClient: HttpClient,
  dataset: Dataset,
  key: TileKey,
  timeRange: string,
): Promise<Tile> {
  const grids: SourceGrid[] = [];
  for (const url of buildGridUrls(dataset, key, timeRange)) {
    grids.push(parseNetcdfGrid(await httpClient.getBytes(url), dataset));
  }
  const { timesMs } = grids[0]!;
  const tile = createDatasetTile(dataset, key, timesMs);
  for (const grid of grids) fillMissingValues(tile, grid);
  return tile;
}

/** Lists the ascending times of `dataset` from about `durationMs` before its last one. */
export async function fetchRecentTimesMs(
  httpClient: HttpClient,
  dataset: Dataset,
  durationMs: number,
): Promise<number[]> {
  const query = `time[(last-${durationMs / SECOND_MS}):1:(last)]`;
  return parseTimeAxis(await httpClient.getJson(buildUrl(dataset, 'json', query)));
}

export function parseTimeAxis(body: unknown): number[] {
  return timeAxisSchema.parse(body).table.rows.map(([time]) => Date.parse(time));
}

// A tile whose margin crosses the antimeridian needs one request for each side.
function buildGridUrls(dataset: Dataset, key: TileKey, timeRange: string): string[] {
  const { coverage, fields, hasVerticalAxis, landMaskName } = dataset;
  const stride = dataset.strides[key.level];
  const { lats, lons } = getTileAxes(createDatasetTile(dataset, key, []));
  const coveredLats = filterToRange(lats, coverage.south, coverage.north);
  const names = fields.map((field) => field.name).concat(landMaskName ?? []);

  return [0, -360, 360]
    .map((shiftDeg) => lons.map((lon) => lon + shiftDeg))
    .map((shiftedLons) => filterToRange(shiftedLons, coverage.west, coverage.east))
    .filter((coveredLons) => coveredLons.length > 0)
    .map((coveredLons) => {
      const ranges = [
        timeRange,
        ...(hasVerticalAxis ? ['(0.0)'] : []),
        formatAxisRange(coveredLats, stride),
        formatAxisRange(coveredLons, stride),
      ];
      const constraint = ranges.map((range) => `[${range}]`).join('');
      return buildUrl(dataset, 'nc', names.map((name) => name + constraint).join(','));
    });
}

function filterToRange(axis: number[], minDeg: number, maxDeg: number): number[] {
  return axis.filter(
    (degrees) =>
      degrees >= minDeg - COORDINATE_TOLERANCE_DEG && degrees <= maxDeg + COORDINATE_TOLERANCE_DEG,
  );
}

function formatAxisRange(axis: number[], stride: number): string {
  const [start, stop] = [axis[0]!, axis.at(-1)!].map((degrees) => Number(degrees.toFixed(5)));
  return `(${start}):${stride}:(${stop})`;
}

function buildUrl({ host, id }: Dataset, format: 'nc' | 'json', query: string): string {
  return `https://${host}/erddap/griddap/${id}.${format}?${encodeURI(query)}`;
}
