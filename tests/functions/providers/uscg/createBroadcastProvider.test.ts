import { DAY_MS } from '@domain/durations';
import { listActiveNotices } from '@domain/notices/notice';
import { createBroadcastProvider } from '@functions/providers/uscg/createBroadcastProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

jest.mock('firebase-functions/logger');

const PUBLISHED_AT = Date.parse('2027-01-05T15:30:00Z');
const LATER_DATE = 'Wed, 06 Jan 2027 09:30:00 -0600';

const server = setUpLoopbackServer();
const feeds = createBroadcastProvider(server.httpClient).listFeeds();
const keyWestFeed = feeds.find(({ id }) => id === 'broadcast-427');

function buildItem({
  guid = 1,
  title = 'SAFETY/HAWK CHANNEL/ATON/SEC SKW BNM 0012-27',
  pubDate = 'Tue, 05 Jan 2027 09:30:00 -0600',
  html = '<p>LIGHT 45 IS EXTINGUISHED.</p>',
}) {
  return `<item><pubDate>${pubDate}</pubDate><title>${title}</title>
    <guid isPermaLink="false">${guid}</guid><link>https://example.com/bulletins/${guid}</link>
    <description><![CDATA[${html}]]></description></item>`;
}

function buildRss(items) {
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>Sector</title>${items.map(buildItem).join('')}</channel></rss>`;
}

async function fetchActiveNotices(...items) {
  server.setResponse('feed.rss', { body: buildRss(items) });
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
  ['a truncated feed', { body: buildRss([{}]).replace('</channel></rss>', '') }],
  ['only malformed bulletins', { body: buildRss([{ pubDate: 'unknown' }]) }],
])('a response with %s is a failure', async (_description, reply) => {
  server.setResponse('feed.rss', reply);

  await expect(keyWestFeed.fetchContent()).rejects.toThrow();
});

test('no feed covers the Arctic District', () => {
  expect(feeds.flatMap(({ districtIds }) => districtIds)).not.toContain(17);
});
