import { decodePayload, encodePayload } from '@domain/conditions/payloadCodec';
import { sampleTile } from '@domain/conditions/tileSampling';
import { createDepthProvider } from '@functions/providers/ncei/createDepthProvider';
import { exportElevationImage, serveElevations } from '@tests/support/elevationImages';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const KEY = { type: 'depth', level: 'coarse', south: 27, west: -84 };
const NORTH_WEST = { lat: 27.9, lon: -83.9 };
const SOUTH_EAST = { lat: 27.1, lon: -83.1 };

const server = setUpLoopbackServer();

async function fetchStoredTile(key = KEY, httpClient = server.httpClient) {
  const { payload } = await createDepthProvider(httpClient, () => 0)(key);
  return decodePayload(key, encodePayload(key, payload));
}

test('elevations in meters become depths in feet at their own positions', async () => {
  serveElevations(server, ({ lat, lon }) => (lat > 27.5 && lon < -83.5 ? -30.48 : -3.048));

  const tile = await fetchStoredTile();

  expect(sampleTile(tile, 'depthFt', NORTH_WEST)).toBeCloseTo(100);
  expect(sampleTile(tile, 'depthFt', SOUTH_EAST)).toBeCloseTo(10);
});

test.each([
  ['water of a few inches is 1 ft deep', -0.05, 1],
  ['land of a few inches is not water', 0.05, -1],
])('%s', async (_, elevationM, expectedDepthFt) => {
  serveElevations(server, () => elevationM);
  expect(sampleTile(await fetchStoredTile(), 'depthFt', SOUTH_EAST)).toBeCloseTo(expectedDepthFt);
});

test.each([
  ['0', 0, {}],
  ['the declared no-data value', -9999, { GDAL_NODATA: '-9999' }],
  ['the lowest float', -3.4e38, {}],
])('a cell filled with %s is missing, not land or a depth', async (_, fillValue, tags) => {
  serveElevations(server, ({ lat }) => (lat > 27.5 ? -20 : fillValue), tags);
  expect(sampleTile(await fetchStoredTile(), 'depthFt', SOUTH_EAST)).toBeUndefined();
});

test('an image whose only block is omitted is rejected', async () => {
  serveElevations(server, () => -20, { StripByteCounts: [0] });
  await expect(fetchStoredTile()).rejects.toThrow('has no elevations');
});

test('an image of another area is rejected', async () => {
  const otherUrl = 'https://example.com/?bbox=-83.5,27,-82.5,28&size=4,4';
  server.setResponse('exportImage', { body: exportElevationImage(otherUrl, () => -20) });
  await expect(fetchStoredTile()).rejects.toThrow('does not cover');
});

test('a truncated image is rejected', async () => {
  server.setResponse('exportImage', (url) => ({
    body: exportElevationImage(url, () => -20).subarray(0, 50_000),
  }));
  await expect(fetchStoredTile()).rejects.toThrow();
});

test.each([
  ['refuses', { status: 403 }, 'HTTP 403'],
  ['fails', { status: 503 }, 'HTTP 503'],
  ['reports an error with HTTP 200', { body: { error: { code: 500 } } }, 'Invalid byte order'],
])('a service that %s causes a rejection', async (_, reply, message) => {
  server.setResponse('exportImage', reply);
  await expect(fetchStoredTile()).rejects.toThrow(message);
});

test('a service that hangs causes a timeout', async () => {
  server.setResponse('exportImage', { body: 'II', isStalled: true });
  await expect(fetchStoredTile(KEY, server.createClient({ timeoutMs: 50 }))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('a tile outside the covered waters is not requested', async () => {
  await expect(fetchStoredTile({ ...KEY, west: -40 })).rejects.toThrow('outside the covered');
  expect(server.requestUrls).toEqual([]);
});
