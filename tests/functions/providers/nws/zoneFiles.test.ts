import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import {
  buildOutline,
  buildRectangle,
  buildZoneFiles,
  encodeZoneArchive,
  serveZoneFiles,
} from '@tests/support/zones';

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const COASTAL = buildOutline('GMZ853', { south: 27, west: -83, north: 28, east: -82.7 });
const OFFSHORE = buildOutline('GMZ057', { south: 26, west: -87, north: 29, east: -84 });
const FILES = buildZoneFiles([COASTAL], [OFFSHORE]);

const server = setUpLoopbackServer();

beforeEach(() => serveZoneFiles(server, FILES));

test('coastal zones precede offshore ones, each with its name and rings', async () => {
  const { outlines } = await fetchZoneOutlines(server.httpClient, NOW_MS);

  expect(outlines.filter(({ zoneId }) => zoneId.startsWith('GM'))).toEqual([COASTAL, OFFSHORE]);
});

test('files that are posted early are not used before they take effect', async () => {
  server.setResponse('18mr25.zip', { body: encodeZoneArchive(FILES.coastal, 'NAME') });

  const { effectiveAt } = await fetchZoneOutlines(
    server.httpClient,
    Date.parse('2026-04-16T17:59Z'),
  );

  expect(effectiveAt).toBe(Date.parse('2025-03-18T18:00Z'));
});

test('an island stays and an islet is simplified away', async () => {
  const buildHole = (south, sizeDeg) =>
    buildRectangle({ south, west: -82.9, north: south + sizeDeg, east: -82.9 + sizeDeg }).reverse();
  const rings = [...COASTAL.rings, buildHole(27.2, 0.1), buildHole(27.6, 0.001)];
  serveZoneFiles(server, buildZoneFiles([{ ...COASTAL, rings }], []));

  const { outlines } = await fetchZoneOutlines(server.httpClient, NOW_MS);

  expect(outlines[0].rings).toEqual(rings.slice(0, 2));
});

test.each([
  ['a refused page', 'MarineZones', { status: 403 }, 'HTTP 403'],
  ['a page with no links', 'MarineZones', { body: '<p>Maintenance</p>' }, 'links no mz file'],
  ['an unknown month', 'MarineZones', { body: '<a href="/mz01xx26.zip">' }, 'unknown: xx'],
  ['a failed download', 'oz16ap26', { status: 503 }, 'HTTP 503'],
  ['a page instead of an archive', 'oz16ap26', { body: '<p>Not found</p>' }, 'invalid zip'],
  [
    'a nearly empty file',
    'oz16ap26',
    { body: encodeZoneArchive([OFFSHORE], 'Name') },
    'has 1 zones',
  ],
])('%s is a failure', async (_description, urlPart, reply, expectedMessage) => {
  server.setResponse(urlPart, reply);

  await expect(fetchZoneOutlines(server.httpClient, NOW_MS)).rejects.toThrow(expectedMessage);
});

test('a download that hangs times out', async () => {
  server.setResponse('mz16ap26', { isStalled: true });

  await expect(
    fetchZoneOutlines(server.createClient({ timeoutMs: 100 }), NOW_MS),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});
