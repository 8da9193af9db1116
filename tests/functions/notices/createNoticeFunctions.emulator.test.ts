import * as logger from 'firebase-functions/logger';
import { MINUTE_MS } from '@domain/durations';
import { DISTRICT_IDS } from '@domain/notices/districts';
import { listActiveNotices } from '@domain/notices/notice';
import { readResult } from '@functions/conditions/cacheStore';
import { createNoticeFunctions } from '@functions/notices/createNoticeFunctions';
import { createUscgProviders } from '@functions/providers/createLiveProviders';
import { connectAdminApp } from '@tests/support/adminApp';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { buildBroadcastFeed, serveLocalNotices } from '@tests/support/notices';

jest.mock('firebase-functions/logger');

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp();

function runSchedule({ nowMs = NOW_MS, localTimeoutMs } = {}) {
  const noticeProviders = {
    broadcast: createUscgProviders(server.httpClient).broadcast,
    local: createUscgProviders(server.createClient({ timeoutMs: localTimeoutMs })).local,
  };
  const dependencies = { firestore, noticeProviders, getTimeMs: () => nowMs };
  return createNoticeFunctions(dependencies).ingestNotices.run({});
}

const readDistrict = (districtId) => readResult(firestore, { type: 'notices', districtId });

async function readTitles() {
  const { feeds } = (await readDistrict(7)).payload;
  return listActiveNotices(feeds, NOW_MS).map(({ title }) => title);
}

function serveBroadcast(guid, area) {
  const title = `SAFETY/${area}/ATON/SEC SKW BNM 000${guid}-27`;
  server.setResponse('USDHSCG_427', { body: buildBroadcastFeed([{ guid, title }]) });
}

function serveDiscrepancy(name) {
  const properties = { LNM_UID: 1, ATU: 7, NAME: name, DISCREP_STATUS: 'MISSING' };
  serveLocalNotices(server, { discFedAid_: [{ properties }] });
}

beforeEach(async () => {
  logger.error.mockClear();
  await firestore.recursiveDelete(firestore.collection('conditionsCache'));
  server.setResponse('feed.rss', { body: buildBroadcastFeed([]) });
  serveBroadcast(1, 'HAWK CHANNEL');
  serveDiscrepancy('Buoy 3');
  await runSchedule();
});

afterAll(disconnect);

test('a run stores a document for each district', async () => {
  expect(await Promise.all(DISTRICT_IDS.map(readDistrict))).not.toContain(null);
});

test('a later run keeps the broadcasts and replaces the local notices', async () => {
  serveBroadcast(2, 'BOCA CHICA');
  serveDiscrepancy('Buoy 5');

  await runSchedule();

  expect(await readTitles()).toEqual(['HAWK CHANNEL', 'BOCA CHICA', 'Buoy 5']);
});

test.each([
  ['refuses', { status: 403 }],
  ['fails', { status: 503 }],
  ['hangs', { isStalled: true }],
])('if the source of local notices %s, they stay and broadcasts arrive', async (_verb, reply) => {
  server.setResponse('navcen.uscg.gov', reply);
  serveBroadcast(2, 'BOCA CHICA');

  await runSchedule({ localTimeoutMs: reply.isStalled && 50 });

  expect(await readTitles()).toEqual(['HAWK CHANNEL', 'BOCA CHICA', 'Buoy 3']);
});

test('if the broadcast feeds fail, their notices stay and local notices arrive', async () => {
  server.setResponse('feed.rss', { status: 503 });
  serveDiscrepancy('Buoy 5');

  await runSchedule();

  expect(await readTitles()).toEqual(['HAWK CHANNEL', 'Buoy 5']);
});

test.each([
  [30, []],
  [45, [['The watermark of local notices is stale; last stored: 2027-01-07T12:00:00.000Z']]],
])('a feed that has failed for %d minutes logs %j', async (minuteCount, expectedErrors) => {
  server.setResponse('discFedAid_1', { status: 503 });

  await runSchedule({ nowMs: NOW_MS + minuteCount * MINUTE_MS });

  expect(logger.error.mock.calls).toEqual(expectedErrors);
});
