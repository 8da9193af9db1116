import * as logger from 'firebase-functions/logger';
import { DAY_MS } from '@domain/durations';
import { findZones } from '@domain/zones/findZones';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { readResult } from '@functions/conditions/cacheStore';
import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { createZoneFunctions } from '@functions/zones/createZoneFunctions';
import { connectAdminApp } from '@tests/support/adminApp';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { buildOutline, buildZoneFiles, serveZoneFiles } from '@tests/support/zones';

jest.mock('firebase-functions/logger');

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const ZONE = buildOutline('GMZ853', { south: 27, west: -83, north: 28, east: -82.7 });

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp();

function runSchedule(nowMs = NOW_MS) {
  const getTimeMs = () => nowMs;
  const fetchZones = () => fetchZoneOutlines(server.httpClient, getTimeMs());
  return createZoneFunctions({ firestore, fetchZones, getTimeMs }).ingestMarineZones.run({});
}

async function readZone(position) {
  const result = await readResult(firestore, getZoneCellKey(position));
  return findZones(position, () => result?.payload)?.zone;
}

// A run writes 720 documents, so the tests share one.
beforeAll(() => {
  serveZoneFiles(server, buildZoneFiles([ZONE], []));
  return runSchedule();
});
afterAll(disconnect);

test('a run stores the zone of a position at sea', async () => {
  expect(await readZone({ lat: 27.6, lon: -82.9 })).toMatchObject({ zoneId: 'GMZ853' });
});

test('a run stores that Denver has no zone', async () => {
  expect(await readZone({ lat: 39.74, lon: -104.99 })).toBeNull();
});

describe('a later run whose second file fails', () => {
  beforeEach(() => {
    logger.error.mockClear();
    serveZoneFiles(server, buildZoneFiles([{ ...ZONE, zoneId: 'GMZ999' }], []));
    server.setResponse('oz16ap26', { status: 503 });
  });

  test('stores none of the first', async () => {
    await expect(runSchedule()).rejects.toThrow('HTTP 503');

    expect(await readZone({ lat: 27.6, lon: -82.9 })).toMatchObject({ zoneId: 'GMZ853' });
  });

  test.each([
    [1, []],
    [3, [['The watermark of marine zones is stale; last stored: 2027-01-07T12:00:00.000Z']]],
  ])('after %d days logs %j', async (dayCount, expectedErrors) => {
    await expect(runSchedule(NOW_MS + dayCount * DAY_MS)).rejects.toThrow('HTTP 503');

    expect(logger.error.mock.calls).toEqual(expectedErrors);
  });
});
