import { groupItems } from '@domain/arrays';
import { OCEAN_MODEL_SOURCE, TILE_VARIABLES } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';

import { listDailyRunTimesMs, type GridSource } from '../gridSource';
import { ignoreNotFound, retryRequest, type HttpClient } from '../httpClient';
import { formatUrlDate } from '../provider';
import {
  clipBounds,
  createEmptyTiles,
  fillMissingValues,
  OCEAN_MODEL_LATTICE,
  type KeyedTile,
} from '../tiles/tileBuilder';
import { convertKelvinToFahrenheit, convertMetersPerSecondToKnots } from '../tiles/unitConversions';
import { RTOFS_FORECAST_HOURS } from './cycles';
import { decodeGribFields, getFieldAxes } from './decodeGribFields';

const BASE_URL = 'https://nomads.ncep.noaa.gov/pub/data/nccf/com/rtofs/prod';

// Version 2's name, followed by the two that are expected of version 3.
const FILE_NAME_PATTERNS = [
  'rtofs_glo.t00z.f{hour}_{region}_std.grb2',
  'rtofs_glo.t00z.f{hour}.{region}_std.grib2',
  'rtofs_glo.t00z.f{hour}.{region}.std.grib2',
];

/** A file is named for the last forecast hour that it holds. */
const FILE_HOURS = [24, 48, 72, 144];

// The last file of a run is produced from 12:00 UTC.
const TIMING = { timeOfDayMs: 0, minDelayMs: 14 * HOUR_MS, dayCount: 2 };

/** Where regions overlap, the first is used. `bering` is half a cell off the tiles' lattice. */
export const RTOFS_REGIONS: (Bounds & { name: string })[] = [
  { name: 'west_atl', south: 10, west: 260, north: 44.72, east: 305.92 },
  { name: 'west_conus', south: 10, west: 210, north: 59.92, east: 259.92 },
  { name: 'honolulu', south: 0, west: 180, north: 39.92, east: 229.92 },
  { name: 'arctic', south: 60, west: 160, north: 79.92, east: 235.92 },
  { name: 'guam', south: 0, west: 130, north: 29.92, east: 179.92 },
  { name: 'samoa', south: -30, west: 170, north: -0.08, east: 214.72 },
  { name: 'bering', south: 40, west: 155, north: 67.12, east: 210.92 },
];

const PARAMETERS = {
  sstF: { parameterId: '10.3.0', convertValue: convertKelvinToFahrenheit },
  currentEastKt: { parameterId: '10.1.2', convertValue: convertMetersPerSecondToKnots },
  currentNorthKt: { parameterId: '10.1.3', convertValue: convertMetersPerSecondToKnots },
};

type Product = { layer: 'currents' | 'sstForecast' | 'sst'; forecastHours: number[] };

/** One time step of the tiles of one layer. */
type Step = { layer: Product['layer']; forecastHour: number; timeIndex: number };

export function createRtofsSources(httpClient: HttpClient) {
  return {
    rtofs: createSource(httpClient, [
      { layer: 'currents', forecastHours: RTOFS_FORECAST_HOURS.currents },
      { layer: 'sstForecast', forecastHours: RTOFS_FORECAST_HOURS.sstForecast },
    ]),
    // At 12:00 UTC it is night or morning in all US waters. Like MUR, that excludes daytime warming.
    rtofsSst: createSource(httpClient, [{ layer: 'sst', forecastHours: [12] }]),
  };
}

function createSource(httpClient: HttpClient, products: Product[]): GridSource {
  const steps = products.flatMap(({ layer, forecastHours }) =>
    forecastHours.map((forecastHour, timeIndex) => ({ layer, forecastHour, timeIndex })),
  );
  const stepsByFileHour = groupItems(steps, ({ forecastHour }) =>
    FILE_HOURS.find((fileHour) => fileHour >= forecastHour),
  );

  return {
    name: OCEAN_MODEL_SOURCE,
    kind: 'model',
    cadenceMs: DAY_MS,
    listRunTimesMs: (nowMs) => listDailyRunTimesMs(nowMs, TIMING),

    async fetchRun(runMs, areas) {
      const tiles = products.flatMap(({ layer, forecastHours }) => {
        const timesMs = forecastHours.map((hour) => runMs + hour * HOUR_MS);
        return createEmptyTiles(layer, areas, timesMs, OCEAN_MODEL_LATTICE);
      });
      const regions = RTOFS_REGIONS.filter((region) =>
        areas.some((area) => clipBounds(area, region).length > 0),
      );
      const fetchFile = createFileFetcher(httpClient, runMs);
      for (const region of regions) {
        // Starting with the last file detects an incomplete run at once.
        for (const [fileHour, fileSteps] of [...stepsByFileHour].reverse()) {
          const bytes = await fetchFile(region.name, fileHour);
          if (!bytes) return null;
          for (const step of fileSteps) fillStep(tiles, bytes, step);
        }
      }
      return tiles;
    },
  };
}

/**
 * The first call finds the name pattern of the run, and resolves to null if no pattern has that
 * file. A later call rejects if its file is missing.
 */
function createFileFetcher(httpClient: HttpClient, runMs: number) {
  let runPattern: string | undefined;
  return async (regionName: string, fileHour: number): Promise<Uint8Array | null> => {
    function fetchBytes(pattern: string) {
      const fileName = pattern
        .replace('{hour}', String(fileHour).padStart(3, '0'))
        .replace('{region}', regionName);
      const url = `${BASE_URL}/rtofs.${formatUrlDate(runMs)}/${fileName}`;
      return retryRequest(() => httpClient.getBytes(url));
    }

    if (runPattern) return fetchBytes(runPattern);
    for (const pattern of FILE_NAME_PATTERNS) {
      const bytes = await ignoreNotFound(fetchBytes(pattern));
      if (!bytes) continue;
      runPattern = pattern;
      return bytes;
    }
    return null;
  };
}

function fillStep(tiles: KeyedTile[], bytes: Uint8Array, step: Step): void {
  const { layer, forecastHour, timeIndex } = step;
  for (const variable of TILE_VARIABLES[layer]) {
    const { parameterId, convertValue } = PARAMETERS[variable];
    const [field] = decodeGribFields(
      bytes,
      (product) => product.parameterId === parameterId && product.forecastHour === forecastHour,
    );
    if (!field) throw new Error(`RTOFS file has no field ${parameterId} at hour ${forecastHour}`);
    const grid = { ...getFieldAxes(field), values: { [variable]: field.values.map(convertValue) } };
    for (const { key, tile } of tiles) {
      if (key.layer === layer) fillMissingValues(tile, grid, timeIndex);
    }
  }
}
