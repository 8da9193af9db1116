import * as logger from 'firebase-functions/logger';
import { DAY_MS } from '@domain/durations';
import { listActiveNotices } from '@domain/notices/notice';
import { createBroadcastProvider } from '@functions/providers/uscg/createBroadcastProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { buildBroadcastFeed } from '@tests/support/notices';

jest.mock('firebase-functions/logger');

const PUBLISHED_AT = Date.parse('2027-01-05T15:30:00Z');
const LATER_DATE = 'Wed, 06 Jan 2027 09:30:00 -0600';

const server = setUpLoopbackServer();
const feeds = createBroadcastProvider(server.httpClient).listFeeds();
const keyWestFeed = feeds.find(({ id }) => id === 'broadcast-427');

async function fetchActiveNotices(...items) {
  server.setResponse('feed.rss', { body: buildBroadcastFeed(items) });
  return listActiveNotices([await keyWestFeed.fetchContent()], PUBLISHED_AT);
}

test('a bulletin of a sector feed becomes a notice of its district', async () => {
  const notices = await fetchActiveNotices({
    html: '<p>1. LIGHT 45 AT 24&deg;33&rsquo;N IS OUT.<br />CANCEL AT//120100Z JAN 27//</p><p>BT</p><p>&nbsp;</p>',
  });

  expect(server.requestUrls).toEqual([
    'https://public.govdelivery.com/topics/USDHSCG_427/feed.rss',
  ]);
  expect(notices).toEqual([
    {
      id: 'broadcast-1',
      districtId: 7,
      source: 'broadcast',
      kind: 'aid',
      title: 'HAWK CHANNEL',
      text: '1. LIGHT 45 AT 24°33’N IS OUT.\nCANCEL AT//120100Z JAN 27//',
      isUrgent: false,
      reference: 'SEC SKW BNM 0012-27',
      publishedAt: PUBLISHED_AT,
      expiresAt: Date.parse('2027-01-12T01:00:00Z'),
      url: 'https://example.com/bulletins/1',
    },
  ]);
});

test.each([
  ['URGENT/SEVEN MILE BRIDGE/HAZARD/SEC SKW BNM 0013-27', { kind: 'hazard', isUrgent: true }],
  [
    'SAFETY/ATLANTIC/SPACE OPERATIONS/CGD-SE BNM 0004-27',
    { kind: 'space', reference: 'CGD-SE BNM 0004-27' },
  ],
  [
    'SAFETY/C&amp;D CANAL/EAST END /BRIDGE/SEC SKW BNM 0014-27',
    { title: 'C&D CANAL/EAST END', kind: 'bridge' },
  ],
  [
    'Mariners are advised that on 1/9 the',
    { title: 'Mariners are advised that on 1/9 the', kind: 'other' },
  ],
])('the title %s gives %j', async (title, expectedFields) => {
  expect(await fetchActiveNotices({ title })).toMatchObject([expectedFields]);
});

test.each([
  ['no expiry', 'LIGHT 45 IS OUT.'],
  ['an expiry before its publication', 'CANCEL AT//120100Z JAN 26//'],
  ['an impossible expiry', 'CANCEL AT//990100Z JAN 27//'],
])('a bulletin with %s expires after 30 days', async (_description, html) => {
  expect(await fetchActiveNotices({ html })).toMatchObject([
    { expiresAt: PUBLISHED_AT + 30 * DAY_MS },
  ]);
});

test('a cancellation removes only the notice with its issuer and number', async () => {
  const notices = await fetchActiveNotices(
    { guid: 1 },
    { guid: 2, title: 'SAFETY/BISCAYNE BAY/ATON/SEC SMI BNM 0012-27' },
    { guid: 3, title: 'CANCELLATION/SEC SKW BNM 0012-27', pubDate: LATER_DATE },
  );

  expect(notices).toMatchObject([{ id: 'broadcast-2' }]);
});

test('a multiple cancellation removes the notices that it lists, not one that it mentions', async () => {
  const notices = await fetchActiveNotices(
    { guid: 1 },
    { guid: 2, title: 'SAFETY/HAWK CHANNEL/ATON/SEC SKW BNM 0020-27' },
    {
      guid: 3,
      title: 'CANCELLATION - MULTIPLE/SEC SKW',
      pubDate: LATER_DATE,
      html: '1. SEC SKW BNM 0012-27 DTG 051530Z JAN 27<br />A. REPLACED BY SEC SKW BNM 0020-27',
    },
  );

  expect(notices).toMatchObject([{ id: 'broadcast-2' }]);
});

test('an update replaces the original notice', async () => {
  const title = 'UPDATE/HAWK CHANNEL/ATON/SEC SKW BNM 0012-27 UPDATE-1';

  const notices = await fetchActiveNotices({ guid: 1 }, { guid: 2, title, pubDate: LATER_DATE });

  expect(notices).toMatchObject([{ id: 'broadcast-2' }]);
});

test('one malformed bulletin does not hide the others', async () => {
  const notices = await fetchActiveNotices({ guid: 1, pubDate: 'unknown' }, { guid: 2 });

  expect(notices).toMatchObject([{ id: 'broadcast-2' }]);
});

test('a feed with no bulletins is empty', async () => {
  expect(await fetchActiveNotices()).toEqual([]);
});

test.each([
  ['HTTP 503', { status: 503 }],
  ['an HTML page', { body: '<html><body>Maintenance</body></html>' }],
  ['a truncated feed', { body: buildBroadcastFeed([{}]).replace('</channel></rss>', '') }],
  ['only malformed bulletins', { body: buildBroadcastFeed([{ pubDate: 'unknown' }]) }],
])('a response with %s is a failure', async (_description, reply) => {
  server.setResponse('feed.rss', reply);

  await expect(keyWestFeed.fetchContent()).rejects.toThrow();
});

test.each([
  'IN APPROX POSITION 24-33.0 N 081-48.0 W, SHOWING FL W',
  'AT POSITION 24&deg;33.000&rsquo;N 81&deg;48.000&rsquo;W AND',
  'LLNR 14830 24-33-00.000N/081-48-00.000W.',
  'POSITION 24&deg; 33&rsquo; 00&rdquo; N, 81&deg; 48&rsquo; 00&rdquo; W',
])('the text %j gives a bulletin its position', async (html) => {
  expect(await fetchActiveNotices({ html })).toMatchObject([
    { position: { lat: 24.55, lon: -81.8 } },
  ]);
});

test('a bulletin with a mistyped position has none', async () => {
  const [notice] = await fetchActiveNotices({ html: 'IN POSITION 24-93.0N 081-48.0W' });

  expect(notice.position).toBeUndefined();
});

describe('USCG_FEED_IDS', () => {
  function listAddedFeeds(feedIdsText) {
    return createBroadcastProvider(server.httpClient, feedIdsText)
      .listFeeds()
      .filter(({ id }) => !feeds.some((feed) => feed.id === id));
  }

  test('adds the feeds of a sector and a district', () => {
    expect(
      listAddedFeeds('Sector St Petersburg = 9001, arctic district=USDHSCG_9002,'),
    ).toMatchObject([
      { id: 'broadcast-9001', districtIds: [7], issuer: 'St. Petersburg' },
      { id: 'broadcast-9002', districtIds: [17], issuer: 'Arctic District' },
    ]);
  });

  test('logs an unknown name and keeps the other entries', () => {
    expect(listAddedFeeds('Tampa=9001,Miami=9002')).toMatchObject([{ issuer: 'Miami' }]);
    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('"Tampa=9001"'));
  });
});
