import * as logger from 'firebase-functions/logger';

import { TILE_VARIABLES, type TileVariable } from '@domain/conditions/payloads';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { HOUR_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';

import type { GridSource } from '../gridSource';
import { HttpError, retryRequest, type HttpClient } from '../httpClient';
import { formatUrlDate } from '../provider';
import { createEmptyTiles, fillMissingValues, type SourceGrid } from '../tiles/tileBuilder';
import { CYCLE_INTERVAL_MS, listCurrentCyclesMs, listStepTimesMs } from './cycles';
import { decodeGribFields, getFieldAxes, type GribProduct } from './decodeGribFields';
import { GFS_WAVES, GFS_WEATHER, type GfsModel } from './gfsModels';

const FILTER_BASE_URL = 'https://nomads.ncep.noaa.gov/cgi-bin';

// The widest margin of a wave or weather tile.
const MARGIN_DEG = 1;

type StepRequest = { model: GfsModel; cycleMs: number; timeMs: number; areas: readonly Bounds[] };

export function createGfsSources(httpClient: HttpClient) {
  return {
    gfsWaves: createSource(httpClient, GFS_WAVES),
    gfsWeather: createSource(httpClient, GFS_WEATHER),
  };
}

function createSource(httpClient: HttpClient, model: GfsModel): GridSource {
  return {
    name: model.name,
    kind: 'model',
    cadenceMs: CYCLE_INTERVAL_MS,
    listRunTimesMs: listCurrentCyclesMs,

    async fetchRun(cycleMs, areas) {
      const timesMs = listStepTimesMs(cycleMs);
      const tiles = createEmptyTiles(model.layer, areas, timesMs);
      const missingVariables = new Set<TileVariable>();

      // Steps are published in order, so starting with the last detects an incomplete cycle at once.
      for (const [timeIndex, timeMs] of [...timesMs.entries()].reverse()) {
        const request = fetchGfsStep(httpClient, { model, cycleMs, timeMs, areas });
        const grid = await (timeMs === timesMs.at(-1)
          ? request.catch(ignoreUnpublishedStep)
          : request);
        if (!grid) return null;
        for (const { tile } of tiles) fillMissingValues(tile, grid, timeIndex);
        for (const variable of TILE_VARIABLES[model.layer]) {
          if (!grid.values[variable]) missingVariables.add(variable);
        }
      }
      if (missingVariables.size > 0) {
        logger.error(`${model.name} has steps without ${[...missingVariables].join(', ')}`);
      }
      return tiles;
    },
  };
}

// NOMADS answers 404 for a step that is not published yet. It answers 403 both for a future cycle
// and to a client that it has blocked.
function ignoreUnpublishedStep(error: unknown): null {
  if (error instanceof HttpError && (error.status === 404 || /future data/i.test(error.body))) {
    return null;
  }
  throw error;
}

export function fetchGfsStep(httpClient: HttpClient, request: StepRequest): Promise<SourceGrid> {
  return retryRequest(async () =>
    parseStep(await httpClient.getBytes(buildStepUrl(request)), request.model),
  );
}

function buildStepUrl({ model, cycleMs, timeMs, areas }: StepRequest): string {
  const cycleHour = String(new Date(cycleMs).getUTCHours()).padStart(2, '0');
  const forecastHour = String((timeMs - cycleMs) / HOUR_MS).padStart(3, '0');
  const { south, west, north, east } = calculateSubregion(model, areas);
  const query = new URLSearchParams({
    dir: `/gfs.${formatUrlDate(cycleMs)}/${cycleHour}/${model.directory}`,
    file: model.getFileName(cycleHour, forecastHour),
    ...Object.fromEntries(model.parameters.map(({ name }) => [`var_${name}`, 'on'])),
    ...Object.fromEntries(model.parameters.map(({ level }) => [`lev_${level.name}`, 'on'])),
    subregion: '',
    toplat: String(north),
    leftlon: String(west),
    rightlon: String(east),
    bottomlat: String(south),
  });
  return `${FILTER_BASE_URL}/${model.script}?${query}`;
}

/**
 * Returns one box around every tile of `areas`, because requests must be 10 s apart. Its longitudes
 * run from 0 to 360, which keeps it contiguous across the antimeridian.
 */
function calculateSubregion({ layer }: GfsModel, areas: readonly Bounds[]): Bounds {
  const squares = areas
    .flatMap((area) => listTileKeys(layer, 'overview', area))
    .map((key) => getTileBounds({ ...key, west: (key.west + 360) % 360 }));
  return {
    south: Math.min(...squares.map(({ south }) => south)) - MARGIN_DEG,
    west: Math.min(...squares.map(({ west }) => west)) - MARGIN_DEG,
    north: Math.max(...squares.map(({ north }) => north)) + MARGIN_DEG,
    east: Math.max(...squares.map(({ east }) => east)) + MARGIN_DEG,
  };
}

function parseStep(bytes: Uint8Array, model: GfsModel): SourceGrid {
  // The filter returns each parameter at every requested level, and some also as a mean over time.
  const findParameter = ({ parameterId, levelType, isStatistic }: GribProduct) =>
    model.parameters.find(
      (parameter) =>
        !isStatistic && parameter.parameterId === parameterId && parameter.level.type === levelType,
    );
  const fields = decodeGribFields(bytes, (product) => findParameter(product) !== undefined);
  const valuesByName = Object.fromEntries(
    fields.map((field) => [findParameter(field)!.name, field.values]),
  );
  for (const { name, level, isOptional } of model.parameters) {
    if (isOptional || valuesByName[name]) continue;
    throw new Error(`GRIB2 response has no ${name} field at level ${level.name}`);
  }
  return { ...getFieldAxes(fields[0]!), values: model.convertValues(valuesByName) };
}
