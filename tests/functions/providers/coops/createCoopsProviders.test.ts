import { DAY_MS, HOUR_MS } from '@domain/durations';
import { createCoopsProviders } from '@functions/providers/coops/createCoopsProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const DATA_URL =
  'https://api.tidesandcurrents.noaa.gov/api/prod/datagetter?format=json&time_zone=gmt&units=english&application=Saltmark';

const server = setUpLoopbackServer();

async function fetchPayload(key, reply, previous = null) {
  server.setResponse('/datagetter', reply);
  const provider = createCoopsProviders(server.httpClient, () => NOW_MS)[key.type];
  const result = await provider(key, undefined, previous);
  return result.payload;
}

describe('tideExtremes', () => {
  const key = { type: 'tideExtremes', stationId: '8726520', year: 2027 };
  const predictions = [
    { t: '2027-01-07 04:10', v: '2.315', type: 'H' },
    { t: '2027-01-07 13:45', v: '-0.62', type: 'L' },
  ];

  test('requests the UTC year', async () => {
    await fetchPayload(key, { body: { predictions } });
    expect(server.requestUrls).toEqual([
      `${DATA_URL}&station=8726520&product=predictions&datum=MLLW&interval=hilo&begin_date=20270101&end_date=20271231`,
    ]);
  });

  test('parses a day with a single high and a negative low', async () => {
    expect(await fetchPayload(key, { body: { predictions } })).toEqual([
      { kind: 'high', timeMs: Date.parse('2027-01-07T04:10Z'), heightFt: 2.315 },
      { kind: 'low', timeMs: Date.parse('2027-01-07T13:45Z'), heightFt: -0.62 },
    ]);
  });

  test.each([
    ['an error body', { error: { message: ' Range Limit Exceeded' } }, 'CO-OPS error: Range Limit'],
    ['HTML', '<html>Maintenance</html>', 'JSON'],
    ['truncated JSON', '{"predictions":[{"t":"2027-01-07', 'JSON'],
    ['no rows', { predictions: [] }, 'Too small'],
    ['a blank height', { predictions: [{ ...predictions[0], v: '' }] }, 'Too small'],
    ['an invalid time', { predictions: [{ ...predictions[0], t: 'noon' }] }, 'NaN'],
  ])('fails on HTTP 200 with %s', async (_name, body, message) => {
    await expect(fetchPayload(key, { body })).rejects.toThrow(message);
  });

  test('sends no request for a station outside the index', async () => {
    const request = fetchPayload({ ...key, stationId: '0000000' }, { body: { predictions } });
    await expect(request).rejects.toThrow('Unknown tide station 0000000');
    expect(server.requestUrls).toEqual([]);
  });
});

describe('tideCurve', () => {
  const key = { type: 'tideCurve', stationId: '8726520', year: 2028, month: 2 };
  const predictions = [
    { t: '2028-02-01 00:00', v: '0.1' },
    { t: '2028-02-01 00:06', v: '0.0' },
    { t: '2028-02-01 00:12', v: '-0.1' },
  ];

  test('requests the UTC month, including a leap day', async () => {
    await fetchPayload(key, { body: { predictions } });
    expect(server.requestUrls).toEqual([
      `${DATA_URL}&station=8726520&product=predictions&datum=MLLW&interval=6&begin_date=20280201&end_date=20280229`,
    ]);
  });

  test('parses evenly spaced heights', async () => {
    expect(await fetchPayload(key, { body: { predictions } })).toEqual({
      startMs: Date.parse('2028-02-01T00:00Z'),
      stepMs: 360_000,
      heightsFt: [0.1, 0, -0.1],
    });
  });

  test('fails if a row is missing', async () => {
    const body = { predictions: [predictions[0], predictions[2]] };
    await expect(fetchPayload(key, { body })).rejects.toThrow('gap before row 1');
  });
});

describe('currentEvents', () => {
  const key = { type: 'currentEvents', stationId: 'ACT0091', year: 2027, month: 12 };
  const directions = { meanFloodDir: 200, meanEbbDir: 35 };
  const rows = [
    { Type: 'flood', Time: '2027-12-01 01:00', Velocity_Major: 1.5, ...directions },
    { Type: 'slack', Time: '2027-12-01 04:00', Velocity_Major: -0.01, ...directions },
    { Type: 'ebb', Time: '2027-12-01 07:00', Velocity_Major: -2.25, ...directions },
  ];
  const body = { current_predictions: { cp: rows } };

  beforeEach(() => {
    const stations = [
      { id: 'ACT0091', currbin: 12, type: 'W' },
      { id: 'ACT0091', currbin: 9, type: 'H' },
      { id: 'ACT0091', currbin: 1, type: 'H' },
    ];
    server.setResponse('/stations.json', { body: { stations } });
  });

  test('requests the shallowest bin that has predictions', async () => {
    await fetchPayload(key, { body });
    expect(server.requestUrls).toEqual([
      'https://api.tidesandcurrents.noaa.gov/mdapi/prod/webapi/stations.json?type=currentpredictions&units=english',
      `${DATA_URL}&station=ACT0091&product=currents_predictions&interval=MAX_SLACK&bin=9&begin_date=20271201&end_date=20271231`,
    ]);
  });

  test('converts signed velocities to speeds and directions', async () => {
    expect(await fetchPayload(key, { body })).toEqual([
      { kind: 'flood', timeMs: Date.parse('2027-12-01T01:00Z'), speedKt: 1.5, towardDeg: 200 },
      { kind: 'slack', timeMs: Date.parse('2027-12-01T04:00Z'), speedKt: 0 },
      { kind: 'ebb', timeMs: Date.parse('2027-12-01T07:00Z'), speedKt: 2.25, towardDeg: 35 },
    ]);
  });

  test('has no events where the current is weak and variable', async () => {
    const weakBody = { current_predictions: { cp: 'Currents are weak and variable' } };
    expect(await fetchPayload(key, { body: weakBody })).toEqual([]);
  });
});

describe('waterLevel', () => {
  const key = { type: 'waterLevel', stationId: '8726520' };
  const row = { t: '2027-01-07 11:48', v: '1.42' };
  const noDataBody = { error: { message: 'No data was found.' } };

  function createStoredReading(ageMs) {
    return { payload: { timeMs: NOW_MS - ageMs, heightFt: 1 } };
  }

  test('requests the latest reading', async () => {
    await fetchPayload(key, { body: { data: [row] } });
    expect(server.requestUrls).toEqual([
      `${DATA_URL}&station=8726520&product=water_level&datum=MLLW&date=latest`,
    ]);
  });

  test('skips a blank value instead of reading 0 ft', async () => {
    const body = { data: [row, { t: '2027-01-07 11:54', v: '' }] };
    expect(await fetchPayload(key, { body })).toEqual({
      timeMs: Date.parse('2027-01-07T11:48Z'),
      heightFt: 1.42,
    });
  });

  test.each([200, 400])('is null at a station without a gauge (HTTP %i)', async (status) => {
    expect(await fetchPayload(key, { status, body: noDataBody })).toBeNull();
  });

  test('fails during an outage, so that the stored reading stays', async () => {
    const request = fetchPayload(key, { body: noDataBody }, createStoredReading(HOUR_MS));
    await expect(request).rejects.toThrow('Gauge 8726520 has no recent reading');
  });

  test('is null once the gauge has reported nothing for a day', async () => {
    expect(await fetchPayload(key, { body: noDataBody }, createStoredReading(DAY_MS))).toBeNull();
  });

  test('fails on any other error', async () => {
    await expect(fetchPayload(key, { status: 403 })).rejects.toThrow('HTTP 403');
  });
});
