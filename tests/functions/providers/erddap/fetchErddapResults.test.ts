import { DAY_MS } from '@domain/durations';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createNetcdfResponse } from '@tests/support/netcdfResponse';
import { fetchTileResults, NOW_MS } from '@tests/support/tileProvider';
import { createTile } from '@tests/support/tiles';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();

const PRIMARY_SOURCE = 'NASA JPL MUR';
const FALLBACK_SOURCE = 'NOAA CoastWatch blended SST';

function createSstResponse(ageDays) {
  const grid = { timesMs: [NOW_MS - ageDays * DAY_MS], lats: [27], lons: [-83] };
  return createNetcdfResponse({ ...grid, analysed_sst: [25], mask: Uint8Array.of(1) });
}

function createStoredResult(source, ageDays) {
  const issuedAt = NOW_MS - ageDays * DAY_MS;
  return { source, issuedAt, payload: createTile({ sstF: [[[70]]] }, { timesMs: [issuedAt] }) };
}

function fetchSst(previous) {
  return fetchTileResults(server.httpClient, 'sst', { previous });
}

test('a current primary dataset needs one request and reports its observation time', async () => {
  server.setResponse('MUR', createSstResponse(2));

  expect(await fetchSst()).toMatchObject([
    { source: PRIMARY_SOURCE, issuedAt: NOW_MS - 2 * DAY_MS },
  ]);
  expect(server.requestUrls).toHaveLength(1);
});

test.each([
  ['HTTP 503', { status: 503 }],
  ['HTML with HTTP 200', { body: '<html>Maintenance</html>' }],
  ['an error text with HTTP 200', { body: 'Error { code=404; }' }],
  ['an empty body', { body: '' }],
  ['a truncated header', { body: createSstResponse(1).body.subarray(0, 60) }],
  ['a truncated land mask', { body: createSstResponse(1).body.subarray(0, -4) }],
  ['no SST variable', createNetcdfResponse({ timesMs: [NOW_MS], lats: [27], lons: [-83] })],
  ['outdated data', createSstResponse(10)],
])('the fallback is used if the primary dataset returns %s', async (_name, reply) => {
  server.setResponse('MUR', reply);
  server.setResponse('BLENDED', createSstResponse(1));

  expect(await fetchSst()).toMatchObject([{ source: FALLBACK_SOURCE }]);
});

test('the fetch fails if every dataset times out', async () => {
  server.setResponse('griddap', { body: 'CDF', isStalled: true });

  const fetching = fetchTileResults(server.createClient({ timeoutMs: 20 }), 'sst');

  await expect(fetching).rejects.toThrow(/Every sst dataset failed.*abort/);
});

test('the newest data is used with its true age if every dataset is outdated', async () => {
  server.setResponse('MUR', createSstResponse(8));
  server.setResponse('BLENDED', createSstResponse(12));

  expect(await fetchSst()).toMatchObject([
    { source: PRIMARY_SOURCE, issuedAt: NOW_MS - 8 * DAY_MS },
  ]);
});

test('a failed request does not replace a current tile with the fallback', async () => {
  server.setResponse('MUR', { status: 502 });
  server.setResponse('BLENDED', createSstResponse(1));

  await expect(fetchSst(createStoredResult(PRIMARY_SOURCE, 2))).rejects.toThrow('HTTP 502');
});

test('an outdated tile is replaced with the fallback', async () => {
  server.setResponse('BLENDED', createSstResponse(1));

  const results = await fetchSst(createStoredResult(PRIMARY_SOURCE, 6));

  expect(results).toMatchObject([{ source: FALLBACK_SOURCE }]);
});

test('a recovered primary dataset replaces a slightly newer fallback tile', async () => {
  server.setResponse('MUR', createSstResponse(2));

  const results = await fetchSst(createStoredResult(FALLBACK_SOURCE, 1));

  expect(results).toMatchObject([{ source: PRIMARY_SOURCE }]);
});

test('outdated data does not replace a newer tile', async () => {
  server.setResponse('MUR', createSstResponse(10));
  const previous = createStoredResult(FALLBACK_SOURCE, 1);

  expect(await fetchSst(previous)).toEqual([previous]);
});
