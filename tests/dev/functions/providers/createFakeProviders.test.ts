import { createFakeProviders } from '@dev/functions/providers/createFakeProviders';
import { getSampleZoneCell, getZoneCenter } from '@dev/functions/providers/fakeZones';
import { calculateSeaState } from '@dev/functions/providers/seaState';
import { getTileKey } from '@domain/conditions/tileGrid';
import { sampleTile } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { calculateDistanceNm } from '@domain/geo';
import { findZones } from '@domain/zones/findZones';

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const JANUARY = { year: 2027, month: 1 };
const ST_PETERSBURG_ID = '8726520';
const CEDAR_RUN_ID = '8533941';
const { zoneId } = findZones({ lat: 27.5, lon: -83.2 }, getSampleZoneCell).zone;

async function fetchPayload(key, nowMs = NOW_MS) {
  const providers = createFakeProviders(() => nowMs);
  return (await providers[key.type](key)).payload;
}

function fetchExtremes(stationId) {
  return fetchPayload({ type: 'tideExtremes', stationId, year: 2027 });
}

test('results are labelled as sample data', async () => {
  const providers = createFakeProviders(() => NOW_MS);
  expect((await providers.advisories({ zoneId })).source).toBe('Sample data');
});

test('a curve spans exactly its UTC month', async () => {
  const curve = await fetchPayload({ type: 'tideCurve', stationId: ST_PETERSBURG_ID, ...JANUARY });
  expect(curve.startMs).toBe(Date.UTC(2027, 0));
  expect(curve.startMs + curve.heightsFt.length * curve.stepMs).toBe(Date.UTC(2027, 1));
});

test('the curve passes through the highs and lows', async () => {
  const curve = await fetchPayload({ type: 'tideCurve', stationId: ST_PETERSBURG_ID, ...JANUARY });
  const [extreme] = await fetchExtremes(ST_PETERSBURG_ID);
  const index = Math.round((extreme.timeMs - curve.startMs) / curve.stepMs);
  expect(curve.heightsFt[index]).toBeCloseTo(extreme.heightFt, 2);
});

test('a subordinate station has no curve', async () => {
  const key = { type: 'tideCurve', stationId: CEDAR_RUN_ID, ...JANUARY };
  await expect(fetchPayload(key)).rejects.toThrow('has no curve');
});

test('only a reference station has a gauge', async () => {
  expect(await fetchPayload({ type: 'waterLevel', stationId: CEDAR_RUN_ID })).toBeNull();
  expect(await fetchPayload({ type: 'waterLevel', stationId: ST_PETERSBURG_ID })).toEqual({
    timeMs: NOW_MS,
    heightFt: expect.any(Number),
  });
});

test('two stations in one 0.1° cell have their own tides', async () => {
  const extremeLists = await Promise.all(['8724405', '8724378'].map(fetchExtremes));
  const [first, second] = extremeLists.map((extremes) =>
    extremes.find(({ kind }) => kind === 'high'),
  );
  expect(Math.abs(first.timeMs - second.timeMs)).toBeGreaterThan(2 * HOUR_MS);
});

test('a subordinate current station has its own flood direction', async () => {
  const events = await fetchPayload({ type: 'currentEvents', stationId: 'ACT0091', ...JANUARY });
  expect(events.find(({ kind }) => kind === 'flood').towardDeg).toBe(210);
});

test('an inland point has no zone', async () => {
  expect(findZones({ lat: 28.54, lon: -81.38 }, getSampleZoneCell).zone).toBeNull();
});

test('a zone id gives a position near the point that it was found for', async () => {
  expect(calculateDistanceNm(getZoneCenter(zoneId), { lat: 27.5, lon: -83.2 })).toBeLessThan(22);
});

test('the forecast periods start on the local day of issue', async () => {
  const { periods } = await fetchPayload({ type: 'marineForecast', zoneId });
  expect(periods.slice(0, 4).map(({ name }) => name)).toEqual([
    'TODAY',
    'TONIGHT',
    'FRI',
    'FRI NIGHT',
  ]);
});

test('a Small Craft Advisory is in effect while the synthetic wind exceeds 20 kt', async () => {
  const timeMs = Array.from({ length: 365 }, (_, index) => NOW_MS + index * DAY_MS).find(
    (candidateMs) => calculateSeaState(getZoneCenter(zoneId), candidateMs).wind.speedKt > 20,
  );
  expect(await fetchPayload({ type: 'advisories', zoneId }, timeMs)).toMatchObject([
    { event: 'Small Craft Advisory', onsetMs: timeMs },
  ]);
});

test('a buoy measures the waves that the tile forecasts', async () => {
  const [buoy] = await fetchPayload({ type: 'buoys', south: 26, west: -86 });
  const tile = await fetchPayload(getTileKey('waves', 'detail', buoy));
  expect(buoy.waves.heightFt).toBeCloseTo(sampleTile(tile, 'waveHeightFt', buoy, NOW_MS), 1);
});
