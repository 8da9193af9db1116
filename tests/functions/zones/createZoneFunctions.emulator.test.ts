import { findZones } from '@domain/zones/findZones';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { readResult } from '@functions/conditions/cacheStore';
import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { createZoneFunctions } from '@functions/zones/createZoneFunctions';
import { connectAdminApp } from '@tests/support/adminApp';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { buildOutline, buildZoneFiles, serveZoneFiles } from '@tests/support/zones';

const ZONE = buildOutline('GMZ853', { south: 27, west: -83, north: 28, east: -82.7 });

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp();

function runSchedule() {
  const getTimeMs = () => Date.parse('2027-01-07T12:00Z');
  const fetchZones = () => fetchZoneOutlines(server.httpClient, getTimeMs());
  return createZoneFunctions({ firestore, fetchZones, getTimeMs }).ingestMarineZones.run({});
}

async function readZone(position) {
  const result = await readResult(firestore, getZoneCellKey(position));
  return findZones(position, () => result?.payload)?.zone;
}

beforeEach(() => serveZoneFiles(server, buildZoneFiles([ZONE], [])));
afterAll(disconnect);

test('a run whose second file fails stores none of the first', async () => {
  serveZoneFiles(server, buildZoneFiles([{ ...ZONE, zoneId: 'GMZ999' }], []));
  server.setResponse('oz16ap26', { status: 503 });

  await expect(runSchedule()).rejects.toThrow('HTTP 503');

  expect((await readZone({ lat: 27.6, lon: -82.9 }))?.zoneId).not.toBe('GMZ999');
});

test('a run stores the zone of a position at sea, and that Denver has none', async () => {
  await runSchedule();

  expect(await readZone({ lat: 27.6, lon: -82.9 })).toMatchObject({ zoneId: 'GMZ853' });
  expect(await readZone({ lat: 39.74, lon: -104.99 })).toBeNull();
});
