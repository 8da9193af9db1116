import type { OnDemandKey } from '@domain/conditions/keys';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { createLiveProviders } from '@functions/providers/createLiveProviders';
import type { HttpClient } from '@functions/providers/httpClient';
import { getProvider } from '@functions/providers/provider';
import { checkAge, checkRange, type ProviderCheck } from './providerCheck';

// St. Petersburg, the Tampa Bay entrance, a point off that entrance, and the central Gulf.
const TIDE_STATION_ID = '8726520';
const CURRENT_STATION_ID = 'ACT8411';
const COASTAL_POINT = { latTenths: 276, lonTenths: -829 };
const OFFSHORE_POINT = { latTenths: 270, lonTenths: -900 };

/** Lists the checks of CO-OPS, NDBC and NWS. */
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

  async function fetchZoneId(point: typeof COASTAL_POINT) {
    const { payload } = await fetchResult({ type: 'marineZone', ...point });
    if (!payload) throw new Error(`No marine zone contains ${JSON.stringify(point)}`);
    return payload.zoneId;
  }

  async function checkForecast(point: typeof COASTAL_POINT) {
    const zoneId = await fetchZoneId(point);
    const { payload, issuedAt } = await fetchResult({ type: 'marineForecast', zoneId });
    const periodText = checkRange('periodCount', payload.periods.length, [2, 20]);
    return [zoneId, periodText, checkAge(nowMs - issuedAt, DAY_MS)].join(', ');
  }

  async function checkAdvisories() {
    const zoneId = await fetchZoneId(COASTAL_POINT);
    const { payload } = await fetchResult({ type: 'advisories', zoneId });
    return `${zoneId}, ${checkRange('advisoryCount', payload.length, [0, 20])}`;
  }

  return [
    { name: 'CO-OPS highs and lows', fetchSummary: checkTideExtremes },
    { name: 'CO-OPS tide curve', fetchSummary: checkTideCurve },
    { name: 'CO-OPS currents', fetchSummary: checkCurrentEvents },
    { name: 'CO-OPS water level', fetchSummary: checkWaterLevel },
    { name: 'NDBC buoys', fetchSummary: checkBuoys },
    { name: 'NWS coastal forecast', fetchSummary: () => checkForecast(COASTAL_POINT) },
    { name: 'NWS offshore forecast', fetchSummary: () => checkForecast(OFFSHORE_POINT) },
    { name: 'NWS advisories', fetchSummary: checkAdvisories },
  ];
}
