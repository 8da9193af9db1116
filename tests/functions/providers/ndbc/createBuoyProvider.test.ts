import { createBuoyProvider } from '@functions/providers/ndbc/createBuoyProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

jest.mock('firebase-functions/logger');

const KEY = { type: 'buoys', south: 26, west: -84 };
const LATEST_URL = 'https://www.ndbc.noaa.gov/data/latest_obs/latest_obs.txt';
const NAMES_URL = 'https://www.ndbc.noaa.gov/activestations.xml';
const HISTORY_URL = 'https://www.ndbc.noaa.gov/data/realtime2/42099.txt';
const OBSERVED_AT = Date.parse('2027-01-07T11:40Z');

const ROW = {
  STN: '42099',
  LAT: '27.3',
  LON: '-84.2',
  YYYY: '2027',
  MM: '01',
  DD: '07',
  hh: '11',
  mm: '40',
  WDIR: '40',
  WSPD: '10.0',
  GST: '12.0',
  WVHT: '2.0',
  DPD: '7',
  MWD: '310',
  WTMP: '20.0',
};

const server = setUpLoopbackServer();

function formatTable(rows) {
  const lines = rows.map((row) => Object.values(row).join('  '));
  return [`#${Object.keys(rows[0]).join(' ')}`, '#units', ...lines, ''].join('\n');
}

function setLatestRows(...overrides) {
  server.setResponse(LATEST_URL, {
    body: formatTable(overrides.map((fields) => ({ ...ROW, ...fields }))),
  });
}

function createProvider(httpClient = server.httpClient) {
  return createBuoyProvider(httpClient, () => Date.parse('2027-01-07T12:00Z'));
}

async function fetchReadings(key = KEY) {
  const result = await createProvider()(key);
  return result.payload;
}

async function fetchStationIds(key = KEY) {
  return (await fetchReadings(key)).map((reading) => reading.stationId);
}

beforeEach(() => {
  setLatestRows({});
  server.setResponse(NAMES_URL, {
    body: '<stations><station id="42099" name="Shelf &amp; Slope"/></stations>',
  });
});

afterEach(() => jest.useRealTimers());

test('a reading has its station name and is in feet, knots and °F', async () => {
  expect(await fetchReadings()).toEqual([
    {
      stationId: '42099',
      name: 'Shelf & Slope',
      lat: 27.3,
      lon: -84.2,
      waves: { timeMs: OBSERVED_AT, heightFt: 6.562, periodS: 7, fromDeg: 310 },
      wind: { timeMs: OBSERVED_AT, speedKt: 19.438, gustKt: 23.326, fromDeg: 40 },
      water: { timeMs: OBSERVED_AT, temperatureF: 68 },
    },
  ]);
});

test('all tiles share one download of each file', async () => {
  const provider = createProvider();
  await Promise.all([KEY, { ...KEY, south: 28 }].map((key) => provider(key)));
  expect(server.requestUrls).toEqual([LATEST_URL, NAMES_URL]);
});

test('a missing value is absent and not 0', async () => {
  setLatestRows({ STN: 'SHRF1', WVHT: 'MM', GST: 'MM' });
  expect(await fetchReadings()).toMatchObject([{ waves: undefined, wind: { gustKt: undefined } }]);
});

test('only stations within 1° of the square are included', async () => {
  setLatestRows({ STN: '42001', LAT: '28.9' }, { STN: '42002', LAT: '29.1' });
  expect(await fetchStationIds()).toEqual(['42001']);
});

test('the margin crosses the antimeridian', async () => {
  setLatestRows({ LON: '179.5' });
  expect(await fetchStationIds({ ...KEY, west: -180 })).toEqual(['42099']);
});

test('a reading older than three hours is omitted', async () => {
  setLatestRows({ STN: '42001', hh: '08' }, { STN: '42002', hh: '09' });
  expect(await fetchStationIds()).toEqual(['42002']);
});

test('a row with too few values is skipped', async () => {
  setLatestRows({ STN: '42001', WDIR: '' }, { STN: '42002' });
  expect(await fetchStationIds()).toEqual(['42002']);
});

test('waves that the latest row lacks come from the history of the buoy', async () => {
  const historyRow = { YY: '2027', MM: '01', DD: '07', hh: '11', WTMP: '20.0', WSPD: '9.0' };
  const historyRows = [
    { ...historyRow, mm: '40', WVHT: 'MM' },
    { ...historyRow, mm: '20', WVHT: '1.0' },
    { ...historyRow, mm: '00', WVHT: '3.0' },
  ];
  setLatestRows({ WVHT: 'MM' });
  server.setResponse(HISTORY_URL, { body: formatTable(historyRows) });
  const [reading] = await fetchReadings();
  expect(reading.waves).toEqual({ timeMs: Date.parse('2027-01-07T11:20Z'), heightFt: 3.281 });
});

test('readings are returned when the names and the history are unavailable', async () => {
  setLatestRows({ WVHT: 'MM' });
  server.setResponse(NAMES_URL, { status: 503 });
  expect(await fetchReadings()).toMatchObject([{ name: undefined, water: { temperatureF: 68 } }]);
});

test('readings arrive within 5 s when the names and the history hang', async () => {
  jest.useFakeTimers();
  const latestText = formatTable([{ ...ROW, WVHT: 'MM' }]);
  const getText = (url) => new Promise((resolve) => url === LATEST_URL && resolve(latestText));
  let readings;

  void createProvider({ getText })(KEY).then(({ payload }) => (readings = payload));
  await jest.advanceTimersByTimeAsync(5000);

  expect(readings).toMatchObject([{ water: { temperatureF: 68 } }]);
});

test('an HTML body fails', async () => {
  server.setResponse(LATEST_URL, { body: '<html>Maintenance</html>' });
  await expect(fetchReadings()).rejects.toThrow('header lacks the column');
});

test('a file that is no longer updated fails instead of reporting no buoys', async () => {
  setLatestRows({ DD: '05' });
  await expect(fetchReadings()).rejects.toThrow('has no row since');
});

test('a wave height of 0 with a period of 0 is missing', async () => {
  setLatestRows({ WVHT: '0.0', DPD: '0' });
  const [reading] = await fetchReadings();
  expect(reading.waves).toBeUndefined();
});
