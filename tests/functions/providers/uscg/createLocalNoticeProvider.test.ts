import { createLocalNoticeProvider } from '@functions/providers/uscg/createLocalNoticeProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { serveLocalNotices } from '@tests/support/notices';

const BASE_URL = 'https://navcen.uscg.gov/sites/default/files/msi';

const server = setUpLoopbackServer();
const provider = createLocalNoticeProvider(server.httpClient);

function setIndex(pageCounts) {
  const entries = Object.entries({ hazNav_: 0, ...pageCounts }).map(([prefix, counter]) => [
    prefix,
    { counter },
  ]);
  server.setResponse('fileIndexNew.json', { body: Object.fromEntries(entries) });
}

function setPage(name, ...propertySets) {
  const features = propertySets.map((properties) => ({
    properties: { MSI_UID: 1, ATU: 7, ...properties },
  }));
  server.setResponse(`${name}.geojson`, { body: { type: 'FeatureCollection', features } });
}

function fetchFeed(prefix) {
  return provider
    .listFeeds()
    .find(({ id }) => id === `local-${prefix}`)
    .fetchContent();
}

beforeEach(() => setIndex({ hazNav_: 1, safeZoneLine_: 1 }));

test('a run requests the index once, then only the listed pages of its layers', async () => {
  setIndex({ hazNav_: 2, marConPoly_: 1, discFedAid_: 1, discFedAidCor_: 1 });
  server.setResponse('.geojson', { body: { features: [] } });

  for (const feed of provider.listFeeds()) await feed.fetchContent();

  expect(server.requestUrls).toEqual([
    `${BASE_URL}/fileIndexNew.json`,
    `${BASE_URL}/hazNav_1.geojson`,
    `${BASE_URL}/hazNav_2.geojson`,
    `${BASE_URL}/discFedAid_1.geojson`,
    `${BASE_URL}/marConPoly_1.geojson`,
  ]);
});

test('a feature becomes a notice of its district', async () => {
  setPage('hazNav_1', {
    MSI_UID: 412,
    ATU: 8,
    STATUS: 'Approved',
    MSI_GROUP: 'General',
    SUB_CATEGORY: 'Hazards To Navigation',
    TYPE: 'Shoaling Reported',
    WATERWAY_NAME: 'Perdido Pass',
    DESCRIPTION: 'General/Hazards To Navigation/Shoaling Reported\n\nDepths of <3 ft near buoy 6. ',
    CREATE_DATE: 1000,
    MODIFIED_DATE: 2000,
    END_DATE: 3000,
    DECIMAL_LATITUDE: 30.27,
    DECIMAL_LONGITUDE: -87.56,
  });

  expect((await fetchFeed('hazNav_')).notices).toEqual([
    {
      id: 'local-412',
      districtId: 8,
      source: 'local',
      kind: 'hazard',
      title: 'Perdido Pass: Shoaling Reported',
      text: 'Depths of <3 ft near buoy 6.',
      publishedAt: 2000,
      expiresAt: 3000,
      position: { lat: 30.27, lon: -87.56 },
    },
  ]);
});

test('a feature whose properties are null is kept, with no expiry or position', async () => {
  setPage('hazNav_1', { TYPE: null, DESCRIPTION: null, END_DATE: null, DECIMAL_LATITUDE: null });

  expect((await fetchFeed('hazNav_')).notices).toEqual([
    {
      id: 'local-1',
      districtId: 7,
      source: 'local',
      kind: 'hazard',
      title: 'Local notice',
      text: '',
    },
  ]);
});

test('a cancelled feature is left out', async () => {
  setPage('hazNav_1', { STATUS: 'Cancelled' });

  expect((await fetchFeed('hazNav_')).notices).toEqual([]);
});

test.each([
  ['HTTP 404', { status: 404 }],
  ['a non-JSON body', { body: '<html></html>' }],
])('a line file that responds with %s is unpublished', async (_description, reply) => {
  server.setResponse('safeZoneLine_1', reply);

  expect(await fetchFeed('safeZoneLine_')).toBeNull();
});

test('a line file that is refused is a failure', async () => {
  server.setResponse('safeZoneLine_1', { status: 403 });

  await expect(fetchFeed('safeZoneLine_')).rejects.toThrow('HTTP 403');
});

test('a missing point file is a failure', async () => {
  await expect(fetchFeed('hazNav_')).rejects.toThrow('HTTP 404');
});

test('an aid layer that the index omits is unpublished, not empty', async () => {
  expect(await fetchFeed('discFedAid_')).toBeNull();
});

test('an index in an unknown format is a failure', async () => {
  server.setResponse('fileIndexNew.json', { body: { files: [] } });

  await expect(fetchFeed('marEvent_')).rejects.toThrow('hazNav_');
});

describe('geometry', () => {
  function buildLine(coordinates, properties = {}) {
    return {
      geometry: { type: 'LineString', coordinates },
      properties: { MSI_UID: 1, ATU: 7, ...properties },
    };
  }

  const SOUTHERN_LINE = [
    [-82.6, 27.5],
    [-82.6, 27.6],
  ];
  const NORTHERN_LINE = [
    [-82.6, 27.8],
    [-82.6, 27.9],
  ];

  async function fetchNotices(...features) {
    serveLocalNotices(server, { marConLine_: features });
    return (await fetchFeed('marConLine_')).notices;
  }

  test('gives a notice its center and extent', async () => {
    expect(await fetchNotices(buildLine(SOUTHERN_LINE))).toMatchObject([
      { position: { lat: 27.55, lon: -82.6 }, radiusNm: 3 },
    ]);
  });

  test('of several features with one id gives one notice that covers them all', async () => {
    expect(await fetchNotices(buildLine(SOUTHERN_LINE), buildLine(NORTHERN_LINE))).toMatchObject([
      { position: { lat: 27.7, lon: -82.6 }, radiusNm: 12 },
    ]);
  });

  test.each([null, 0, '07'])('gives the district of a feature whose ATU is %j', async (ATU) => {
    expect(await fetchNotices(buildLine(SOUTHERN_LINE, { ATU }))).toMatchObject([
      { districtId: 7 },
    ]);
  });
});

describe('aids to navigation', () => {
  async function fetchAidNotice(prefix, properties) {
    const geometry = { type: 'Point', coordinates: [-82.79999999999994, 28.10000000000004] };
    serveLocalNotices(server, {
      [prefix]: [{ geometry, properties: { LNM_UID: 42, ATU: 7, ...properties } }],
    });
    return (await fetchFeed(prefix)).notices[0];
  }

  test('a discrepancy becomes a notice in plain words', async () => {
    const notice = await fetchAidNotice('discFedAid_', {
      NAME: 'St Joseph Sound Daybeacon 12',
      DISCREP_STATUS: 'STRUCT DEST/HAZ NAV/TRLB',
      WATERWAY_NAME: 'St Joseph Sound',
      LLNR: 36826.700000000004,
      CREATE_DATE: 1000,
    });

    expect(notice).toEqual({
      id: 'discrepancy-42',
      districtId: 7,
      source: 'local',
      kind: 'aid',
      title: 'St Joseph Sound Daybeacon 12',
      text: [
        'Structure destroyed. Hazard to navigation. Temporarily replaced by a lighted buoy.',
        'Waterway: St Joseph Sound.',
        'Light List number: 36826.7.',
      ].join('\n'),
      isHazard: true,
      publishedAt: 1000,
      position: { lat: 28.1, lon: -82.8 },
    });
  });

  test('a temporary change says that it is one', async () => {
    expect(await fetchAidNotice('tmpChange_', { TC_STATUS: 'Reduced Intensity' })).toMatchObject({
      id: 'change-42',
      text: 'Temporary change: Light dimmer than normal.',
    });
  });

  test('an unknown code is shown as it is', async () => {
    const { text } = await fetchAidNotice('discFedAid_', { DISCREP_STATUS: 'LT EXT/NEW CODE' });

    expect(text).toBe('Light out. NEW CODE.');
  });
});
