import { sampleTile } from '@domain/conditions/tileSampling';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createNetcdfResponse } from '@tests/support/netcdfResponse';
import { fetchTileResults } from '@tests/support/tileProvider';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();

const LAT = 27.01875;
const LONS = [-83.00625, -82.96875, -82.93125, -82.89375];
const JANUARY_1 = '2027-01-01T12:00:00Z';
const JANUARY_3 = '2027-01-03T12:00:00Z';
const JANUARY_4 = '2027-01-04T12:00:00Z';

function setImage(constraint, time, values) {
  const grid = { timesMs: [Date.parse(time)], lats: [LAT], lons: LONS, chlor_a: values };
  server.setResponse(`chlor_a%5B(${constraint})`, createNetcdfResponse(grid));
}

function setTimeAxis(times) {
  server.setResponse('.json', { body: { table: { rows: times.map((time) => [time]) } } });
}

function fetchChlorophyll(previous) {
  return fetchTileResults(server.httpClient, 'chlorophyll', { previous });
}

function sampleCells({ payload }) {
  return LONS.map((lon) => sampleTile(payload, 'chlorophyllMgM3', { lat: LAT, lon }));
}

beforeEach(() => {
  setTimeAxis([JANUARY_1, JANUARY_3, JANUARY_4]);
  setImage('last', JANUARY_4, [4, NaN, NaN, NaN]);
  setImage(JANUARY_3, JANUARY_3, [3, 3, NaN, NaN]);
  setImage(JANUARY_1, JANUARY_1, [1, 1, 1, NaN]);
});

test('yields the newest day, then the newest value of each cell', async () => {
  const results = await fetchChlorophyll();

  expect(results.map(sampleCells)).toEqual([
    [4, undefined, undefined, undefined],
    [4, 3, 1, undefined],
  ]);
});

test('requests the newest day, the time axis, and then one earlier day at a time', async () => {
  await fetchChlorophyll();

  expect(server.requestUrls).toEqual([
    expect.stringContaining('(last)'),
    'https://coastwatch.noaa.gov/erddap/griddap/noaacwN20VIIRSchlaDaily.json?time%5B(last-518400):1:(last)%5D',
    expect.stringContaining(JANUARY_3),
    expect.stringContaining(JANUARY_1),
  ]);
});

test('waits for an idle queue before each request after the newest day', async () => {
  const requestCounts = [];
  const waitForIdleQueue = async () => requestCounts.push(server.requestUrls.length);

  await fetchTileResults(server.httpClient, 'chlorophyll', { waitForIdleQueue });

  expect(requestCounts).toEqual([1, 2, 3]);
});

test('dates a composite by its median value, not by its newest day', async () => {
  expect(await fetchChlorophyll()).toMatchObject([
    { source: 'NOAA-20 VIIRS', issuedAt: Date.parse(JANUARY_4) },
    { source: 'NOAA-20 VIIRS, 7-day composite', issuedAt: Date.parse(JANUARY_3) },
  ]);
});

test('ignores a listed day outside the 7-day window', async () => {
  setTimeAxis(['2026-12-20T12:00:00Z', JANUARY_4]);

  await fetchChlorophyll();

  expect(server.requestUrls).toHaveLength(2);
});

test('skips a day that fails', async () => {
  server.setResponse(JANUARY_3, { status: 503 });

  const [, composite] = await fetchChlorophyll();

  expect(sampleCells(composite)).toEqual([4, 1, 1, undefined]);
});

test('fails if every earlier day fails', async () => {
  server.setResponse('T12:00:00Z', { status: 503 });

  await expect(fetchChlorophyll()).rejects.toThrow('All 2 earlier days');
});

test('fails on a truncated time axis', async () => {
  server.setResponse('.json', { body: '{"table": {"rows": [["2027-01-0' });

  await expect(fetchChlorophyll()).rejects.toThrow('JSON');
});

test('keeps the stored composite after one request if no day was added', async () => {
  const [, composite] = await fetchChlorophyll();
  server.requestUrls = [];

  const [result] = await fetchChlorophyll(composite);

  expect(result).toBe(composite);
  expect(server.requestUrls).toHaveLength(1);
});

test('completes a composite that was interrupted after its newest day', async () => {
  const [newestDay] = await fetchChlorophyll();

  const results = await fetchChlorophyll(newestDay);

  expect(results.map(sampleCells)).toEqual([[4, 3, 1, undefined]]);
});

test('does not request a stored newest day again', async () => {
  const [newestDay] = await fetchChlorophyll();
  server.requestUrls = [];

  await fetchChlorophyll(newestDay);

  expect(server.requestUrls).not.toContainEqual(expect.stringContaining('chlor_a%5B(last)'));
});

test('never replaces a stored composite with a single cloudy day', async () => {
  const [, composite] = await fetchChlorophyll();
  setImage(JANUARY_4, JANUARY_4, [4, NaN, NaN, NaN]);
  setImage('last', '2027-01-05T12:00:00Z', [NaN, NaN, NaN, 5]);

  const results = await fetchChlorophyll(composite);

  expect(results.map(sampleCells)).toEqual([[4, 3, 1, 5]]);
});
