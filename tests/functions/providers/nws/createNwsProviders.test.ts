import { MINUTE_MS } from '@domain/durations';
import { createNwsProviders } from '@functions/providers/nws/createNwsProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const ORIGIN = 'https://api.weather.gov';
const server = setUpLoopbackServer();
let nowMs;
let providers;

function createFeatureReply(...propertiesList) {
  return { body: { features: propertiesList.map((properties) => ({ properties })) } };
}

async function fetchPayload(key) {
  return (await providers[key.type](key)).payload;
}

beforeEach(() => {
  nowMs = Date.parse('2027-01-07T12:00Z');
  providers = createNwsProviders(server.httpClient, () => nowMs);
});

describe('marineForecast', () => {
  function setUpZone(id, type, gridIdentifier) {
    const coastalZones = type === 'coastal' ? [{ id, gridIdentifier }] : [];
    server.setResponse('/zones?', createFeatureReply(...coastalZones));
    return { type: 'marineForecast', zoneId: id };
  }

  function setProductResponse(path, zoneId, body = '.TODAY...NE winds 20 kt.') {
    const productText = `${zoneId}-072100-\nTest waters-\n400 AM EST Thu Jan 7 2027\n\n${body}\n\n$$`;
    server.setResponse(path, { body: { issuanceTime: '2027-01-07T09:00:00+00:00', productText } });
  }

  test('requests the coastal product of the office of the zone', async () => {
    setProductResponse('/products/', 'GMZ830');
    await fetchPayload(setUpZone('GMZ830', 'coastal', 'TBW'));
    expect(server.requestUrls).toEqual([
      `${ORIGIN}/zones?type=coastal&area=GM`,
      `${ORIGIN}/products/types/CWF/locations/TBW/latest`,
    ]);
  });

  test('returns the whole segment with the issue time of the product', async () => {
    setProductResponse(
      '/products/',
      'GMZ830',
      '...GALE WATCH...\n\n.TODAY...Windy.\n\nHigher in storms.',
    );
    expect(await providers.marineForecast(setUpZone('GMZ830', 'coastal', 'TBW'))).toEqual({
      source: 'National Weather Service',
      issuedAt: Date.parse('2027-01-07T09:00Z'),
      payload: {
        headlines: ['GALE WATCH'],
        periods: [
          { name: 'TODAY', text: 'Windy.' },
          { name: 'REMARKS', text: 'Higher in storms.' },
        ],
      },
    });
  });

  test.each([
    ['ANZ920', 'offshore', null, '/OFF/locations/NT2/'],
    ['PKZ813', 'coastal', 'AFG', '/CWF/locations/NSB/'],
    ['LMZ646', 'coastal', 'MKX', '/NSH/locations/MKX/'],
  ])('finds %s (%s, office %s) in %s', async (zoneId, type, office, path) => {
    setProductResponse('/OFF/locations/NT1/', 'ANZ800');
    setProductResponse(path, zoneId);
    const { periods } = await fetchPayload(setUpZone(zoneId, type, office));
    expect(periods).toEqual([{ name: 'TODAY', text: 'NE winds 20 kt.' }]);
  });

  test('returns a bar forecast, which has no periods', async () => {
    setProductResponse('/products/', 'PZZ110', 'Rough during the ebb.');
    const { periods } = await fetchPayload(setUpZone('PZZ110', 'coastal', 'SEW'));
    expect(periods).toEqual([{ name: 'FORECAST', text: 'Rough during the ebb.' }]);
  });

  test('requests a product again after five minutes', async () => {
    const key = setUpZone('GMZ830', 'coastal', 'TBW');
    setProductResponse('/products/', 'GMZ830');
    await fetchPayload(key);
    setProductResponse('/products/', 'GMZ830', '.TODAY...Amended.');

    nowMs += 5 * MINUTE_MS;

    expect((await fetchPayload(key)).periods[0].text).toBe('Amended.');
  });

  test('60 zones of six offices, with their advisories, cause 67 requests', async () => {
    const zones = Array.from({ length: 60 }, (_, index) => ({
      id: `ANZ${500 + index}`,
      gridIdentifier: `OF${index % 6}`,
    }));
    server.setResponse('/zones?', createFeatureReply(...zones));
    server.setResponse('/alerts/', createFeatureReply());
    setProductResponse('/products/', 'ANZ500>559');

    for (const type of ['marineForecast', 'advisories']) {
      await Promise.all(zones.map(({ id }) => fetchPayload({ type, zoneId: id })));
    }

    expect(server.requestUrls).toHaveLength(67);
  });

  test('fails if no product contains the zone', async () => {
    setProductResponse('/products/', 'GMZ850');
    await expect(fetchPayload(setUpZone('GMZ830', 'coastal', 'TBW'))).rejects.toThrow(
      'zone GMZ830',
    );
  });
});

describe('advisories', () => {
  const key = { type: 'advisories', zoneId: 'GMZ830' };
  const alert = {
    id: 'alert-1',
    status: 'Actual',
    messageType: 'Alert',
    event: 'Small Craft Advisory',
    headline: null,
    description: '* WHAT...North winds\n25 kt.\n\n* WHERE...The bay.',
    instruction: null,
    onset: '2027-01-07T13:00:00-05:00',
    expires: '2027-01-07T10:00:00-05:00',
    ends: '2027-01-08T04:00:00-05:00',
  };

  test('requests the active alerts of the zone', async () => {
    server.setResponse('/alerts/', createFeatureReply());
    await fetchPayload(key);
    expect(server.requestUrls).toEqual([`${ORIGIN}/alerts/active?zone=GMZ830`]);
  });

  test('returns unwrapped text and the end of the hazard', async () => {
    server.setResponse('/alerts/', createFeatureReply(alert));
    expect(await fetchPayload(key)).toEqual([
      {
        id: 'alert-1',
        event: 'Small Craft Advisory',
        description: '* WHAT...North winds 25 kt.\n\n* WHERE...The bay.',
        onsetMs: Date.parse('2027-01-07T18:00Z'),
        endMs: Date.parse('2027-01-08T09:00Z'),
      },
    ]);
  });

  test.each([
    ['Marine Weather Statement', Date.parse(alert.expires)],
    ['Hurricane Warning', undefined],
  ])('a %s with no stated end has the end %s', async (event, expectedEndMs) => {
    server.setResponse('/alerts/', createFeatureReply({ ...alert, event, ends: null }));
    expect((await fetchPayload(key))[0].endMs).toBe(expectedEndMs);
  });

  test.each([{ status: 'Test' }, { messageType: 'Cancel' }])(
    'omits an alert with %j',
    async (fields) => {
      server.setResponse('/alerts/', createFeatureReply({ ...alert, ...fields }));
      expect(await fetchPayload(key)).toEqual([]);
    },
  );

  test('fails on an error body instead of reporting no advisories', async () => {
    server.setResponse('/alerts/', { body: { title: 'Unexpected Problem', status: 500 } });
    await expect(fetchPayload(key)).rejects.toThrow('features');
  });
});

describe.each(['marineForecast', 'advisories'])('%s', (type) => {
  test.each([
    ['refuses', { status: 403 }],
    ['fails', { status: 503 }],
  ])('rejects if NWS %s', async (_verb, reply) => {
    server.setResponse(ORIGIN, reply);
    await expect(fetchPayload({ type, zoneId: 'GMZ830' })).rejects.toMatchObject(reply);
  });

  test('times out if NWS hangs', async () => {
    providers = createNwsProviders(server.createClient({ timeoutMs: 50 }), () => nowMs);
    server.setResponse(ORIGIN, { isStalled: true });
    await expect(fetchPayload({ type, zoneId: 'GMZ830' })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
