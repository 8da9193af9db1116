import { HOUR_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';

import { HttpError, type HttpClient } from '../httpClient';
import type { SourceGrid } from '../tiles/tileBuilder';
import { listStepTimesMs } from './cycles';
import { decodeGribFields, type GribField } from './decodeGribFields';
import type { ForecastModel } from './models';

const FILTER_BASE_URL = 'https://nomads.ncep.noaa.gov/cgi-bin';
const MAX_ATTEMPT_COUNT = 3;

type ForecastRequest = { model: ForecastModel; cycleMs: number; bounds: Bounds };

/** Resolves to one grid per forecast step, or to null if the cycle is not complete yet. */
export async function fetchForecastRun(
  httpClient: HttpClient,
  request: ForecastRequest,
): Promise<SourceGrid[] | null> {
  const grids: SourceGrid[] = [];
  try {
    // Steps are published in order, so starting with the last detects an incomplete cycle at once.
    for (const timeMs of listStepTimesMs(request.cycleMs).reverse()) {
      grids.unshift(await fetchStep(httpClient, request, timeMs));
    }
  } catch (error) {
    if (grids.length === 0 && isUnpublished(error)) return null;
    throw error;
  }
  return grids;
}

// NOMADS answers 404 for a step that is not published yet, and 403 for a future cycle.
function isUnpublished(error: unknown): boolean {
  return error instanceof HttpError && [403, 404].includes(error.status);
}

// Retries, because one failed step would discard the whole run.
export async function fetchStep(httpClient: HttpClient, request: ForecastRequest, timeMs: number) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const bytes = await httpClient.getBytes(buildStepUrl(request, timeMs));
      return parseForecastStep(bytes, request.model, timeMs);
    } catch (error) {
      const isRefused = error instanceof HttpError && error.status < 500;
      if (isRefused || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function buildStepUrl({ model, cycleMs, bounds }: ForecastRequest, timeMs: number): string {
  const cycleIso = new Date(cycleMs).toISOString();
  const cycleDate = cycleIso.slice(0, 10).replaceAll('-', '');
  const cycleHour = cycleIso.slice(11, 13);
  const forecastHour = String((timeMs - cycleMs) / HOUR_MS).padStart(3, '0');
  const query = new URLSearchParams({
    dir: `/gfs.${cycleDate}/${cycleHour}/${model.directory}`,
    file: model.getFileName(cycleHour, forecastHour),
    ...Object.fromEntries(model.fields.map(({ name }) => [`var_${name}`, 'on'])),
    ...Object.fromEntries(model.fields.map(({ level }) => [`lev_${level.name}`, 'on'])),
    subregion: '',
    toplat: String(bounds.north),
    // Longitudes from 0 to 360 keep a region that crosses the antimeridian contiguous.
    leftlon: String((bounds.west + 360) % 360),
    rightlon: String((bounds.east + 360) % 360),
    bottomlat: String(bounds.south),
  });
  return `${FILTER_BASE_URL}/${model.script}?${query}`;
}

function parseForecastStep(bytes: Uint8Array, model: ForecastModel, timeMs: number): SourceGrid {
  const gribFields = decodeGribFields(bytes);
  const values: SourceGrid['values'] = {};
  for (const { variable, name, parameterId, level, convertValue } of model.fields) {
    // The filter returns each requested variable at every requested level.
    const field = gribFields.find(
      (candidate) => candidate.parameterId === parameterId && candidate.levelType === level.type,
    );
    if (!field) throw new Error(`GRIB2 response has no ${name} field at level ${level.name}`);
    values[variable] = convertValue ? field.values.map(convertValue) : field.values;
  }
  return { timesMs: [timeMs], ...getFieldAxes(gribFields[0]!), values };
}

function getFieldAxes(field: GribField) {
  const listCoordinates = (firstDeg: number, stepDeg: number, length: number) =>
    Array.from({ length }, (_, index) => firstDeg + index * stepDeg);
  return {
    lats: listCoordinates(field.firstLat, field.latStepDeg, field.rowCount),
    lons: listCoordinates(field.firstLon, field.lonStepDeg, field.columnCount),
  };
}
