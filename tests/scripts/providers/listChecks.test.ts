import { DAY_MS } from '@domain/durations';
import { DATASETS } from '@functions/providers/erddap/datasets';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { listChecks } from '../../../scripts/providers/listChecks';
import { runChecks } from '../../../scripts/providers/providerCheck';
import { NOW_MS, setDatasetResponse, setProviderResponses } from './providerResponses';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();

async function runMatchingChecks(namePart = '') {
  const checks = listChecks(server.createClient, NOW_MS).filter(({ name }) =>
    name.includes(namePart),
  );
  const lines = [];
  const failureCount = await runChecks(checks, (line) => lines.push(line));
  return { lines, failureCount };
}

beforeEach(() => setProviderResponses(server));

test.each(['CO-OPS', 'NDBC', 'NWS', 'NOMADS', 'ERDDAP', 'USCG', 'Wrecks'])(
  'plausible %s responses pass',
  async (provider) => {
    const { lines } = await runMatchingChecks(provider);
    expect(lines).not.toEqual([]);
    expect(lines.filter((line) => !line.startsWith('PASS'))).toEqual([]);
  },
);

test('a line shows the value that was read', async () => {
  const { lines } = await runMatchingChecks('MUR');
  expect(lines).toEqual(['PASS ERDDAP sst jplMURSST41: sstF 71.6, ageHours 1']);
});

test('every ERDDAP dataset is requested although the primary ones respond', async () => {
  await runMatchingChecks('ERDDAP');
  const requestedIds = server.requestUrls.flatMap((url) => /(\w+)\.nc\?/.exec(url)?.[1] ?? []);
  expect(requestedIds).toEqual(
    Object.values(DATASETS).flatMap((datasets) => datasets.map(({ id }) => id)),
  );
});

test.each([
  ['another unit', { value: 295 }, 'sstF 563; expected 45 to 95'],
  ['no values', { value: NaN }, 'sstF is missing'],
  ['outdated data', { ageMs: 10 * DAY_MS }, 'ageHours 240; expected -1 to 96'],
])('a dataset with %s fails', async (_name, options, message) => {
  setDatasetResponse(server, DATASETS.sst[0], options);
  const { lines } = await runMatchingChecks('MUR');
  expect(lines).toEqual([`FAIL ERDDAP sst jplMURSST41: ${message}`]);
});

test('a failed request fails only its own check', async () => {
  server.setResponse('interval=hilo', { status: 503 });
  const { lines, failureCount } = await runMatchingChecks('CO-OPS');
  expect(lines.map((line) => line.slice(0, 4))).toEqual(['FAIL', 'PASS', 'PASS', 'PASS']);
  expect(failureCount).toBe(1);
});

test('a wreck layer is read with one short query', async () => {
  await runMatchingChecks('AWOIS');
  expect(server.requestUrls.filter((url) => url.includes('/query'))).toEqual([
    expect.stringContaining('resultRecordCount=50'),
  ]);
});
