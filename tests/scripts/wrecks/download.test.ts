import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createArcGisClient } from '../../../scripts/wrecks/arcGisClient';
import { downloadAwoisWrecks } from '../../../scripts/wrecks/awois';
import { downloadEncWrecks } from '../../../scripts/wrecks/enc';
import { downloadFwcWrecks } from '../../../scripts/wrecks/fwc';

const LAYER_URL = 'https://gis.example.com/MapServer/1';

const server = setUpLoopbackServer();
const client = createArcGisClient(server.httpClient.getJson, 0);

function buildFeature(properties, lat = 40.25) {
  return { geometry: { type: 'Point', coordinates: [-73.5, lat] }, properties };
}

function setFeatures(urlPart, features, pageFields = {}) {
  server.setResponse(urlPart, { body: { features, ...pageFields } });
}

beforeEach(() => {
  server.setResponse('?f=json', { body: { fields: [{ name: 'FID', type: 'esriFieldTypeOID' }] } });
  setFeatures('/query', []);
});

describe('a query', () => {
  test.each([
    ['a map service', { exceededTransferLimit: true }],
    ['a feature service', { properties: { exceededTransferLimit: true } }],
  ])('reads every page of %s', async (_serviceKind, truncationFields) => {
    setFeatures('resultOffset=0', [buildFeature({ FID: 1 })], truncationFields);
    setFeatures('resultOffset=1', [buildFeature({ FID: 2 })]);

    expect(await client.queryPoints(LAYER_URL)).toEqual([
      { FID: 1, lat: 40.25, lon: -73.5 },
      { FID: 2, lat: 40.25, lon: -73.5 },
    ]);
  });

  test("is ordered by the layer's object id field", async () => {
    await client.queryPoints(LAYER_URL);
    expect(server.requestUrls.at(-1)).toContain('orderByFields=FID');
  });

  test('is repeated after an error body with HTTP status 200', async () => {
    const bodies = [{ error: { code: 500 } }, { features: [buildFeature({})] }];
    server.setResponse('/query', () => ({ body: bodies.shift() }));

    expect(await client.queryPoints(LAYER_URL)).toHaveLength(1);
  });

  test('fails instead of returning the pages before a persistent error', async () => {
    setFeatures('resultOffset=0', [buildFeature({})], { exceededTransferLimit: true });
    server.setResponse('resultOffset=1', { status: 503 });

    await expect(client.queryPoints(LAYER_URL)).rejects.toThrow('failed 8 times');
  });
});

describe('the AWOIS mirror', () => {
  const record = {
    record: 7,
    vesselTerm: 'GRAY TERN',
    positionQu: 'High',
    depth: 10,
    soundingTy: 'Fathoms and tenths',
    yearSunk: null,
  };

  test('gives a wreck the same id and fields as the CSV file does', async () => {
    setFeatures('/query', [buildFeature(record)]);

    expect(await downloadAwoisWrecks(client)).toMatchObject([
      { id: 'awois-7', name: 'Gray Tern', lat: 40.25, leastDepthFt: 60, positionQuality: 'high' },
    ]);
  });

  test('contributes no obstructions', async () => {
    setFeatures('/query', [buildFeature({ ...record, vesselTerm: 'OBSTRUCTION' })]);
    expect(await downloadAwoisWrecks(client)).toEqual([]);
  });
});

describe('ENC Direct', () => {
  test('supplies a wreck from the most detailed chart that shows it', async () => {
    const wreck = { OBJNAM: null, CATWRK: 'dangerous wreck', VALSOU: 10 };
    server.setResponse('MapServer?', { body: { layers: [{ id: 9, name: 'Band.Wreck_point' }] } });
    setFeatures('enc_harbour/MapServer/9/query', [buildFeature(wreck, 40.25)]);
    setFeatures('enc_coastal/MapServer/9/query', [buildFeature(wreck, 40.2503)]);

    expect(await downloadEncWrecks(client)).toMatchObject([{ lat: 40.25, leastDepthFt: 32.8 }]);
  });

  test('fails when a service has no wreck layer', async () => {
    server.setResponse('MapServer?', { body: { layers: [] } });
    await expect(downloadEncWrecks(client)).rejects.toThrow('no layer named *.Wreck_point');
  });
});

test('the FWC query asks only for vessels', async () => {
  await downloadFwcWrecks(client);
  expect(new URL(server.requestUrls.at(-1)).searchParams.get('where')).toBe("MatCat='Vessel'");
});
