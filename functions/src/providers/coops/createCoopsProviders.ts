import { findStation, type StationKind } from '@domain/conditions/stations';
import { DAY_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import { HttpError, type HttpClient } from '../httpClient';
import { memoizeLoader } from '../memoizeLoader';
import { formatUrlDate, getKeyPeriod, type Provider } from '../provider';
import {
  CURVE_STEP_MINUTES,
  parseCurrentBins,
  parseCurrentEvents,
  parseTideCurve,
  parseTideExtremes,
  parseWaterLevel,
} from './coopsParsers';

const SOURCE_NAME = 'NOAA Tides and Currents';
const PROVIDER_ORIGIN = 'https://api.tidesandcurrents.noaa.gov';
const DATA_URL = `${PROVIDER_ORIGIN}/api/prod/datagetter?format=json&time_zone=gmt&units=english&application=Saltmark`;
const CURRENT_STATIONS_URL = `${PROVIDER_ORIGIN}/mdapi/prod/webapi/stations.json?type=currentpredictions&units=english`;

const NO_READING_PATTERN = /No data was found|There is no MLLW/;
const MAX_GAUGE_OUTAGE_MS = DAY_MS;

/** `end_date` includes its whole day. */
function getDateParameters({ startMs, endMs }: TimeRange) {
  return { begin_date: formatUrlDate(startMs), end_date: formatUrlDate(endMs - 1) };
}

function buildDataUrl(kind: StationKind, stationId: string, parameters: Record<string, string>) {
  if (!findStation(kind, stationId)) throw new Error(`Unknown ${kind} station ${stationId}`);
  return `${DATA_URL}&${new URLSearchParams({ station: stationId, ...parameters })}`;
}

function buildPredictionsUrl(stationId: string, period: TimeRange, interval: string): string {
  const parameters = { product: 'predictions', datum: 'MLLW', interval };
  return buildDataUrl('tide', stationId, { ...parameters, ...getDateParameters(period) });
}

function isNoReadingError(error: unknown): boolean {
  return NO_READING_PATTERN.test(error instanceof HttpError ? error.body : String(error));
}

export function createCoopsProviders(httpClient: HttpClient, getTimeMs: () => number) {
  const loadCurrentBins = memoizeLoader(
    async () => parseCurrentBins(await httpClient.getJson(CURRENT_STATIONS_URL)),
    DAY_MS,
    getTimeMs,
  );

  function createResult<Payload>(payload: Payload, issuedAt = getTimeMs()) {
    return { source: SOURCE_NAME, issuedAt, payload };
  }

  async function fetchCurrentEvents(stationId: string, period: TimeRange, signal?: AbortSignal) {
    const bin = (await loadCurrentBins()).get(stationId);
    if (bin === undefined) throw new Error(`Station ${stationId} has no bin with predictions`);
    const parameters = { product: 'currents_predictions', interval: 'MAX_SLACK', bin: String(bin) };
    const url = buildDataUrl('current', stationId, { ...parameters, ...getDateParameters(period) });
    return parseCurrentEvents(await httpClient.getJson(url, signal));
  }

  async function fetchWaterLevel(stationId: string, signal?: AbortSignal) {
    const parameters = { product: 'water_level', datum: 'MLLW', date: 'latest' };
    const url = buildDataUrl('tide', stationId, parameters);
    try {
      return parseWaterLevel(await httpClient.getJson(url, signal));
    } catch (error) {
      if (isNoReadingError(error)) return null;
      throw error;
    }
  }

  const tideExtremes: Provider<'tideExtremes'> = async (key, signal) => {
    const url = buildPredictionsUrl(key.stationId, getKeyPeriod(key), 'hilo');
    return createResult(parseTideExtremes(await httpClient.getJson(url, signal)));
  };

  const tideCurve: Provider<'tideCurve'> = async (key, signal) => {
    const interval = String(CURVE_STEP_MINUTES);
    const url = buildPredictionsUrl(key.stationId, getKeyPeriod(key), interval);
    return createResult(parseTideCurve(await httpClient.getJson(url, signal)));
  };

  const currentEvents: Provider<'currentEvents'> = async (key, signal) =>
    createResult(await fetchCurrentEvents(key.stationId, getKeyPeriod(key), signal));

  const waterLevel: Provider<'waterLevel'> = async ({ stationId }, signal, previous) => {
    const reading = await fetchWaterLevel(stationId, signal);
    // CO-OPS reports an outage and the absence of a gauge with the same message.
    const previousAgeMs = getTimeMs() - (previous?.payload?.timeMs ?? 0);
    if (!reading && previousAgeMs < MAX_GAUGE_OUTAGE_MS) {
      throw new Error(`Gauge ${stationId} has no recent reading`);
    }
    return createResult(reading, reading?.timeMs);
  };

  return { tideExtremes, tideCurve, currentEvents, waterLevel };
}
