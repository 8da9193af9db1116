import { listActiveNotices } from '@domain/notices/notice';
import { buildDistrictNotices, fetchFeeds } from '@functions/notices/districtNotices';
import { createUscgProviders } from '@functions/providers/createLiveProviders';
import { parseBroadcastFeed } from '@functions/providers/uscg/parseBroadcastFeed';
import { parseTextNotices } from '@functions/providers/uscg/parseLocalNotices';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { filterNotices } from '@/notices/noticeFilters';
import { readSampleJson, readSampleText } from './readSample';
import { serveUscgSamples } from './serveMarineSamples';

const server = setUpLoopbackServer();

const parseDelawareBay = () =>
  parseBroadcastFeed(readSampleText('uscg/bnm-sector-delaware-bay.rss'), 5);
const parseNewYork = () => parseBroadcastFeed(readSampleText('uscg/bnm-sector-new-york.rss'), 1);

function listActiveNumbers(content, isoTime) {
  return listActiveNotices([content], Date.parse(isoTime)).map(({ reference }) =>
    reference.slice(-7, -3),
  );
}

test('Delaware Bay had three broadcasts in force when it was recorded', () => {
  expect(listActiveNumbers(parseDelawareBay(), '2026-11-16T12:00Z')).toEqual([
    '0289',
    '0288',
    '0287',
  ]);
});

test('New York had seven broadcasts that were neither cancelled nor expired', () => {
  const numbers = listActiveNumbers(parseNewYork(), '2026-11-11T12:00Z');

  expect(numbers).toEqual(['0556', '0555', '0552', '0550', '0548', '0547', '0544']);
});

test('a multiple cancellation names each of its five notices', () => {
  const references = parseDelawareBay().cancellations.map(({ reference }) => reference);

  expect(references.slice(-5)).toEqual(
    [0, 1, 2, 3, 4].map((digit) => `SEC SDB BNM 024${digit}-26`),
  );
});

test('no broadcast keeps a tag, an entity or a BT line', () => {
  const texts = [...parseDelawareBay().notices, ...parseNewYork().notices].map(({ text }) => text);

  expect(texts.filter((text) => /<\/?\w|&\w+;|^BT\s*$/m.test(text))).toEqual([]);
  expect(texts.join()).toContain('39°49.068’N 75°23.334’W');
});

test('every recorded broadcast subject has a kind', () => {
  const kinds = [...parseDelawareBay().notices, ...parseNewYork().notices].map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(
    new Set(['aid', 'construction', 'bridge', 'event', 'hazard', 'zone']),
  );
});

test('local hazards keep their district, end date and position, where they have them', () => {
  const notices = parseTextNotices(readSampleJson('uscg/lnm-hazNav.geojson').features, 'hazard');

  expect(notices).toMatchObject([
    {
      districtId: 5,
      title: 'Little Egg Inlet: Shoaling Reported',
      text: expect.stringMatching(/^From: 2024-08-01/),
      expiresAt: Date.parse('2029-07-05T23:59:59Z'),
      position: { lat: expect.closeTo(39.474), lon: expect.closeTo(-74.295) },
    },
    { id: 'local-61' },
    { id: 'local-85' },
    { districtId: 1, title: 'Obstructions', expiresAt: undefined },
  ]);
});

test('local events belong to the district that issued them', () => {
  const notices = parseTextNotices(readSampleJson('uscg/lnm-marEvent.geojson').features, 'event');

  expect(notices).toMatchObject([
    { districtId: 14, title: 'Ala Wai Boat Harbor: Fireworks' },
    { districtId: 8, title: 'Choctawhatchee Bay: Fireworks' },
  ]);
});

test('every broadcast that states a position has it', () => {
  const notices = [...parseDelawareBay().notices, ...parseNewYork().notices];

  expect(notices.flatMap(({ position }) => position?.lat.toFixed(3) ?? []).sort()).toEqual([
    '38.922',
    '39.823',
    '40.090',
    '40.660',
    '40.818',
    '40.868',
  ]);
});

describe('recorded aids to navigation', () => {
  async function fetchAidNotices(districtId) {
    const nowMs = Date.parse('2026-11-16T12:00Z');
    serveUscgSamples(server);
    const results = await fetchFeeds(createUscgProviders(server.httpClient));
    const { feeds } = buildDistrictNotices({ districtId, results, storedFeeds: [], nowMs });
    return listActiveNotices(feeds, nowMs).filter(
      ({ source, kind }) => source === 'local' && kind === 'aid',
    );
  }

  test('all 32 are listed, and none keeps a code', async () => {
    const notices = (await Promise.all([1, 5, 7, 8].map(fetchAidNotices))).flat();

    expect(notices).toHaveLength(32);
    expect(notices.filter(({ text }) => /[A-Z]{2}/.test(text))).toEqual([]);
  });

  test('a destroyed light is among the hazards near Miami', async () => {
    const notices = filterNotices(await fetchAidNotices(7), 'hazard', '', {
      lat: 25.76,
      lon: -80.13,
    });

    expect(notices).toMatchObject([
      {
        title: 'Fishermans Channel Light 3',
        text: expect.stringMatching(/^Structure destroyed\. Hazard to navigation\./),
        position: { lat: 25.76443, lon: -80.14563 },
      },
    ]);
  });
});
