import { GRID_SCHEDULES } from '@functions/grids/createGridFunctions';
import { createMurResponse, GRID_SOURCE_OPTIONS } from '@tests/support/gridProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { listChecks } from '../../../scripts/providers/listChecks';
import { runChecks } from '../../../scripts/providers/providerCheck';
import { NOW_MS, setProviderResponses } from './providerResponses';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();

async function runMatchingChecks(namePart = '') {
  const checks = listChecks(server.createClient, NOW_MS, GRID_SOURCE_OPTIONS).filter(({ name }) =>
    name.includes(namePart),
  );
  const lines = [];
  const failureCount = await runChecks(checks, (line) => lines.push(line));
  return { lines, failureCount };
}

beforeEach(() => setProviderResponses(server));

test.each(['CO-OPS', 'NCEI', 'NDBC', 'NWS', 'USCG', 'Wrecks'])(
  'plausible %s responses pass',
  async (provider) => {
    const { lines } = await runMatchingChecks(provider);
    expect(lines).not.toEqual([]);
    expect(lines.filter((line) => !line.startsWith('PASS'))).toEqual([]);
  },
);

test('every grid source has a check, which plausible responses pass', async () => {
  const { lines } = await runMatchingChecks('Grid');
  expect(lines.map((line) => line.split(':')[0]).sort()).toEqual(
    Object.keys(GRID_SCHEDULES)
      .map((sourceId) => `PASS Grid ${sourceId}`)
      .sort(),
  );
});

test('a line shows the value that was read', async () => {
  const { lines } = await runMatchingChecks('Grid mur');
  expect(lines).toEqual(['PASS Grid mur: sstF 71.6, ageHours 28']);
});

test.each([
  ['an implausible value', () => createMurResponse(50), 'sstF 122; expected 28 to 95'],
  ['no published file', { status: 404 }, 'None of the last 7 runs is published'],
])('a source with %s fails', async (_name, reply, message) => {
  server.setResponse('podaac', reply);
  const { lines } = await runMatchingChecks('Grid mur');
  expect(lines).toEqual([`FAIL Grid mur: ${message}`]);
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
