import type { OnDemandKey } from '@domain/conditions/keys';
import { HOUR_MS } from '@domain/durations';
import { createLiveProviders } from '@functions/providers/createLiveProviders';
import type { HttpClient } from '@functions/providers/httpClient';
import { getProvider } from '@functions/providers/provider';
import { checkAge, checkRange, type ProviderCheck } from './providerCheck';

// St. Petersburg, and the Tampa Bay entrance.
const TIDE_STATION_ID = '8726520';
const CURRENT_STATION_ID = 'ACT8411';

/** Lists the checks of CO-OPS and NDBC. */
export function listStationChecks(httpClient: HttpClient, nowMs: number): ProviderCheck[] {
  const providers = createLiveProviders(httpClient, () => nowMs);
  const year = new Date(nowMs).getUTCFullYear();
  const month = new Date(nowMs).getUTCMonth() + 1;

  function fetchResult<Key extends OnDemandKey>(key: Key) {
    return getProvider(providers, key)(key);
  }

  async function checkTideExtremes() {
    const { payload } = await fetchResult({
      type: 'tideExtremes',
      stationId: TIDE_STATION_ID,
      year,
    });
    return checkRange(
      'maxHeightFt',
      Math.max(...payload.map(({ heightFt }) => heightFt)),
      [1.5, 5],
    );
  }

  async function checkTideCurve() {
    const key = { type: 'tideCurve', stationId: TIDE_STATION_ID, year, month } as const;
    const { payload } = await fetchResult(key);
    return checkRange('maxHeightFt', Math.max(...payload.heightsFt), [1.5, 5]);
  }

  async function checkCurrentEvents() {
    const key = { type: 'currentEvents', stationId: CURRENT_STATION_ID, year, month } as const;
    const { payload } = await fetchResult(key);
    return checkRange('maxSpeedKt', Math.max(...payload.map(({ speedKt }) => speedKt)), [0.5, 5]);
  }

  async function checkWaterLevel() {
    const { payload } = await fetchResult({ type: 'waterLevel', stationId: TIDE_STATION_ID });
    return checkRange('heightFt', payload?.heightFt, [-5, 12]);
  }

  async function checkBuoys() {
    const { payload, issuedAt } = await fetchResult({ type: 'buoys', south: 26, west: -84 });
    const temperatureF = payload.find(({ water }) => water)?.water?.temperatureF;
    return [
      checkRange('namedStationCount', payload.filter(({ name }) => name).length, [1, 200]),
      checkRange('waterTemperatureF', temperatureF, [45, 98]),
      checkAge(nowMs - issuedAt, 3 * HOUR_MS),
    ].join(', ');
  }

  return [
    { name: 'CO-OPS highs and lows', fetchSummary: checkTideExtremes },
    { name: 'CO-OPS tide curve', fetchSummary: checkTideCurve },
    { name: 'CO-OPS currents', fetchSummary: checkCurrentEvents },
    { name: 'CO-OPS water level', fetchSummary: checkWaterLevel },
    { name: 'NDBC buoys', fetchSummary: checkBuoys },
  ];
}
