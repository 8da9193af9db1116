import * as logger from 'firebase-functions/logger';
import type { BuoyReading } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { isInBounds, normalizeLon, sortByDistance, type Bounds } from '@domain/geo';
import { withTimeout } from '@domain/withTimeout';
import type { HttpClient } from '../httpClient';
import { memoizeLoader } from '../memoizeLoader';
import { getBuoyBounds, type Provider } from '../provider';
import {
  parseLatestObservations,
  parseStationHistory,
  parseStationNames,
  type Measurements,
} from './ndbcParsers';

const SOURCE_NAME = 'NOAA National Data Buoy Center';
const PROVIDER_ORIGIN = 'https://www.ndbc.noaa.gov';
const MAX_READING_AGE_MS = 3 * HOUR_MS;
const LATEST_OBSERVATIONS_MAX_AGE_MS = 10 * MINUTE_MS;

// Leaves most of the key's timeout to the latest observations, which are requested first.
const SUPPLEMENT_TIMEOUT_MS = 4 * SECOND_MS;

// Each history file is 600 kB.
const MAX_HISTORY_REQUEST_COUNT = 4;

// Shore stations, which rarely measure waves, have letters in their ids.
const MOORED_BUOY_ID_PATTERN = /^\d{5}$/;

function listMeasurementTimes({ waves, wind, water }: Measurements): number[] {
  return [waves, wind, water].flatMap((group) => group?.timeMs ?? []);
}

/** The latest row of a buoy often has only its waves or only its other measurements. */
function selectIncompleteBuoys(readings: BuoyReading[], bounds: Bounds): BuoyReading[] {
  const center = {
    lat: (bounds.south + bounds.north) / 2,
    lon: normalizeLon((bounds.west + bounds.east) / 2),
  };
  const incompleteReadings = readings
    .filter(({ stationId }) => MOORED_BUOY_ID_PATTERN.test(stationId))
    .filter(({ waves, water }) => !waves || !water);
  return sortByDistance(incompleteReadings, center).slice(0, MAX_HISTORY_REQUEST_COUNT);
}

/** Names and histories only supplement the readings, so their failure does not fail the key. */
async function waitForSupplement<Value>(request: Promise<Value>): Promise<Value | undefined> {
  try {
    return await withTimeout('NDBC request', SUPPLEMENT_TIMEOUT_MS, request);
  } catch (error) {
    logger.warn('Fetching supplementary NDBC data failed', error);
    return undefined;
  }
}

export function createBuoyProvider(
  httpClient: HttpClient,
  getTimeMs: () => number,
): Provider<'buoys'> {
  async function fetchLatestObservations() {
    const text = await httpClient.getText(`${PROVIDER_ORIGIN}/data/latest_obs/latest_obs.txt`);
    return parseLatestObservations(text, getTimeMs() - MAX_READING_AGE_MS);
  }

  async function fetchNames() {
    return parseStationNames(await httpClient.getText(`${PROVIDER_ORIGIN}/activestations.xml`));
  }

  async function fetchHistory(stationId: string) {
    const text = await httpClient.getText(`${PROVIDER_ORIGIN}/data/realtime2/${stationId}.txt`);
    return parseStationHistory(text, getTimeMs() - MAX_READING_AGE_MS);
  }

  const loadReadings = memoizeLoader(
    fetchLatestObservations,
    LATEST_OBSERVATIONS_MAX_AGE_MS,
    getTimeMs,
  );
  const loadNames = memoizeLoader(fetchNames, DAY_MS, getTimeMs);

  async function completeReading(reading: BuoyReading): Promise<BuoyReading> {
    const history = await waitForSupplement(fetchHistory(reading.stationId));
    return {
      ...reading,
      waves: reading.waves ?? history?.waves,
      wind: reading.wind ?? history?.wind,
      water: reading.water ?? history?.water,
    };
  }

  async function fetchReadings(bounds: Bounds): Promise<BuoyReading[]> {
    const latestReadings = (await loadReadings()).filter((reading) => isInBounds(reading, bounds));
    const incompleteBuoys = selectIncompleteBuoys(latestReadings, bounds);
    const [names, ...readings] = await Promise.all([
      waitForSupplement(loadNames()),
      ...latestReadings.map((reading) =>
        incompleteBuoys.includes(reading) ? completeReading(reading) : reading,
      ),
    ]);
    return readings
      .filter((reading) => listMeasurementTimes(reading).length > 0)
      .map((reading) => ({ ...reading, name: names?.get(reading.stationId) }));
  }

  return async (key) => {
    const payload = await fetchReadings(getBuoyBounds(key));
    const timesMs = payload.flatMap(listMeasurementTimes);
    const issuedAt = timesMs.length > 0 ? Math.max(...timesMs) : getTimeMs();
    return { source: SOURCE_NAME, issuedAt, payload };
  };
}
