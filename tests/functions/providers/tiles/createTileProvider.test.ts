import { DAY_MS, HOUR_MS } from '@domain/durations';
import { listStepTimesMs } from '@functions/providers/nomads/cycles';
import { createTileProvider } from '@functions/providers/tiles/createTileProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createNetcdfResponse } from '@tests/support/netcdfResponse';
import { fetchTileResults, NOW_MS } from '@tests/support/tileProvider';

const server = setUpLoopbackServer();

function createNomadsResult(ageHours) {
  const issuedAt = NOW_MS - ageHours * HOUR_MS;
  return { source: 'NOAA GFS-Wave', issuedAt, payload: { timesMs: listStepTimesMs(issuedAt) } };
}

test('keeps a NOMADS tile with no request while its cycle is current', async () => {
  const previous = createNomadsResult(13);

  expect(await fetchTileResults(server.httpClient, 'waves', { previous })).toEqual([previous]);
  expect(server.requestUrls).toEqual([]);
});

test('replaces an outdated NOMADS tile with PacIOOS', async () => {
  const grid = { timesMs: [NOW_MS + 7 * DAY_MS], lats: [27], lons: [-83] };
  server.setResponse('ww3', createNetcdfResponse({ ...grid, Thgt: [1], Tper: [8], Tdir: [90] }));
  const previous = createNomadsResult(25);

  const results = await fetchTileResults(server.httpClient, 'waves', { previous });

  expect(results).toMatchObject([{ source: 'PacIOOS WaveWatch III' }]);
});

test('layers on different hosts use different queues', () => {
  const { getQueueName } = createTileProvider(server.httpClient, () => NOW_MS);

  const queueNames = ['waves', 'sst', 'clarity'].map((layer) => getQueueName({ layer }));

  expect(new Set(queueNames).size).toBe(3);
});
