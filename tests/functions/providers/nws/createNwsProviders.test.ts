import { createNwsProviders } from '@functions/providers/nws/createNwsProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const ORIGIN = 'https://api.weather.gov';
const server = setUpLoopbackServer();
const providers = createNwsProviders(server.httpClient, () => Date.parse('2027-01-07T12:00Z'));

function createFeatureReply(...propertiesList) {
  return { body: { features: propertiesList.map((properties) => ({ properties })) } };
}

async function fetchPayload(key) {
  return (await providers[key.type](key)).payload;
}

describe('marineZone', () => {
  const key = { type: 'marineZone', latTenths: 277, lonTenths: -826 };
  const zoneReply = createFeatureReply({ id: 'GMZ830', name: 'Tampa Bay waters', type: 'coastal' });

  function setPointResponse(type, zoneId) {
    const properties = { type, forecastZone: `${ORIGIN}/zones/forecast/${zoneId}` };
    server.setResponse('/points/27.7,-82.6', { body: { properties } });
  }

  beforeEach(() => {
    server.setResponse('/zones?', createFeatureReply());
    setPointResponse('land', 'FLZ050');
  });

  test('resolves a coastal point with one request', async () => {
    server.setResponse('/zones?', zoneReply);
    expect(await fetchPayload(key)).toEqual({ zoneId: 'GMZ830', name: 'Tampa Bay waters' });
    expect(server.requestUrls).toEqual([`${ORIGIN}/zones?type=coastal&point=27.7,-82.6`]);
  });

  test('resolves an offshore point', async () => {
    setPointResponse('marine', 'GMZ057');
    expect(await fetchPayload(key)).toEqual({ zoneId: 'GMZ057' });
  });

  test('gives a point on the shore the zone beside it', async () => {
    server.setResponse('point=27.7,-82.7', zoneReply);
    expect(await fetchPayload(key)).toMatchObject({ zoneId: 'GMZ830' });
  });

  test('is null inland', async () => {
    expect(await fetchPayload(key)).toBeNull();
  });

  test('is null beyond NWS coverage', async () => {
    server.setResponse('/points/', { status: 404 });
    expect(await fetchPayload(key)).toBeNull();
  });

  test('fails on a server error instead of reporting no zone', async () => {
    server.setResponse('/points/', { status: 500 });
    await expect(fetchPayload(key)).rejects.toThrow('HTTP 500');
  });
});

describe('marineForecast', () => {
  function setUpZone(id, type, gridIdentifier) {
    const properties = { id, name: 'Test waters', type, gridIdentifier };
    server.setResponse(`/zones/forecast?id=${id}`, createFeatureReply(properties));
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
      `${ORIGIN}/zones/forecast?id=GMZ830&include_geometry=false`,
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
        zoneName: 'Test waters',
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
