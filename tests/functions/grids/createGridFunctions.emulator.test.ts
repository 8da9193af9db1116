import { getTileKey } from '@domain/conditions/tileGrid';
import { sampleTile } from '@domain/conditions/tileSampling';
import { readResult } from '@functions/conditions/cacheStore';
import { createGridFunctions } from '@functions/grids/createGridFunctions';
import { createGridSources } from '@functions/providers/createLiveProviders';
import { connectAdminApp } from '@tests/support/adminApp';
import { GRID_SOURCE_OPTIONS, SEA_POSITION, setGridResponses } from '@tests/support/gridProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp();
const getTimeMs = () => Date.parse('2027-01-07T17:00Z');
const options = { ...GRID_SOURCE_OPTIONS, hasCoastWatchPermission: false };
const functions = createGridFunctions({
  firestore,
  getTimeMs,
  gridSources: createGridSources(server.httpClient, options, getTimeMs),
  gridAreas: [{ south: 26, west: -84, north: 28, east: -82 }],
  earthdataSecrets: ['EARTHDATA_LOGIN'],
});

beforeEach(() => setGridResponses(server));
afterAll(disconnect);

test('an ingested tile is a conditions document', async () => {
  await functions.ingestViirsChlorophyll.run({});

  const result = await readResult(firestore, getTileKey('chlorophyll', 'detail', SEA_POSITION));
  expect(sampleTile(result.payload, 'chlorophyllMgM3', SEA_POSITION)).toBeCloseTo(1);
});

test('the stored watermark prevents a second download', async () => {
  await functions.ingestRtofsSst.run({});
  await functions.ingestRtofsSst.run({});

  expect(server.requestUrls).toHaveLength(1);
});

test('ERDDAP gets no request without permission, although NASA has stored nothing', async () => {
  await functions.ingestErddapSst.run({});

  expect(server.requestUrls).toEqual([]);
});

test('only the NASA functions can read the Earthdata login', () => {
  const names = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.secretEnvironmentVariables?.length > 0,
  );

  expect(names).toEqual(['ingestMur', 'ingestViirsChlorophyll', 'ingestViirsClarity']);
});
