import { signUpInMemory } from '@dev/devices/memoryDevice';
import { listDepthKeys } from '@domain/conditions/depthTiles';
import { isInBounds } from '@domain/geo';
import { createDepthProvider } from '@functions/providers/ncei/createDepthProvider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { calculateDepth } from '@/conditions/calculations/depth';
import { estimateSizeBytes } from '@/offline-areas/download/areaPlan';
import { calculateMedian } from '../../benchmarks/support/measure';
import { readSampleBytes, readSampleJson } from './readSample';
import { exportRecordedMosaic, OCRACOKE_EXPORT_PATH } from './recordedDepths';

const TAMPA_BAY = { south: 27, west: -84, north: 28, east: -82 };
const NEW_JERSEY_CANYONS = { south: 39, west: -74, north: 40, east: -72 };
const OCRACOKE_KEY = { type: 'depth', level: 'fine', south: 35, west: -76 };

const TILE_BYTE_COUNTS_TAG = 325;
const BLOCK_CELL_COUNT = 128 * 128;

const server = setUpLoopbackServer();
const fetchDepthTile = createDepthProvider(server.httpClient, Date.now);

async function downloadCoarseDepths(bounds) {
  server.setResponse('exportImage', (url) => ({ body: exportRecordedMosaic(url) }));
  const { store } = await signUpInMemory({ providers: { depth: fetchDepthTile } });
  const keys = listDepthKeys('coarse', bounds);
  const outcomes = await refreshConditions(store, keys);
  return { keys, outcomes, getEntry: await readCachedConditions(store, keys) };
}

/** Sets the byte count of one block of a little-endian TIFF to 0. */
function omitBlock(tiffBytes, blockIndex) {
  const view = new DataView(tiffBytes.buffer);
  let entryOffset = view.getUint32(4, true) + 2;
  while (view.getUint16(entryOffset, true) !== TILE_BYTE_COUNTS_TAG) entryOffset += 12;
  view.setUint32(view.getUint32(entryOffset + 8, true) + 4 * blockIndex, 0, true);
  return tiffBytes;
}

async function countMissingCells(tiffBytes) {
  server.setResponse('exportImage', { body: tiffBytes });
  const { payload } = await fetchDepthTile(OCRACOKE_KEY);
  return payload.values.depthFt.filter(Number.isNaN).length;
}

test('depths off Tampa Bay are within a median of 5 ft of those of Florida’s reefs', async () => {
  const { getEntry } = await downloadCoarseDepths(TAMPA_BAY);

  const errorsFt = readSampleJson('wrecks/fwc-artificial-reefs.json')
    .map((row) => ({
      lat: Number(row.Lat_DD),
      lon: Number(row.Long_DD),
      depthFt: Number(row.Depth),
    }))
    .filter((reef) => isInBounds(reef, TAMPA_BAY) && reef.depthFt > 0)
    .map((reef) => Math.abs((calculateDepth(reef, getEntry)?.depthFt ?? 0) - reef.depthFt));

  expect(errorsFt.length).toBeGreaterThan(300);
  expect(calculateMedian(errorsFt)).toBeLessThanOrEqual(5);
});

test('the Ocracoke export fills its tile', async () => {
  expect(await countMissingCells(readSampleBytes(OCRACOKE_EXPORT_PATH))).toBe(0);
});

test('every cell of a block omitted from the Ocracoke export is missing', async () => {
  // The third block of the third row lies wholly inside the tile.
  const tiffBytes = omitBlock(readSampleBytes(OCRACOKE_EXPORT_PATH), 2 * 6 + 2);
  expect(await countMissingCells(tiffBytes)).toBe(BLOCK_CELL_COUNT);
});

test('the estimated size of a shelf tile and a canyon tile is within a fifth', async () => {
  const { keys, outcomes } = await downloadCoarseDepths(NEW_JERSEY_CANYONS);
  const sizeBytes = outcomes.reduce((sum, outcome) => sum + outcome.sizeBytes, 0);
  expect(Math.abs(estimateSizeBytes(keys) / sizeBytes - 1)).toBeLessThan(0.2);
});
