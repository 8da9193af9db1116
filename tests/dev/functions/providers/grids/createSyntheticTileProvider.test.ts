import {
  createSyntheticTile,
  createSyntheticTileProvider,
} from '@dev/functions/providers/grids/createSyntheticTileProvider';
import { getDatedTileKey, TILE_LAYERS, TILE_LEVELS } from '@domain/conditions/keys';
import { TILE_VARIABLES } from '@domain/conditions/payloads';
import { getTileKey } from '@domain/conditions/tileGrid';
import { findNearestSeaCell, sampleTile, sampleVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS } from '@domain/durations';

const NOW_MS = Date.parse('2027-01-07T13:00:00Z');
const GULF = { lat: 27.5, lon: -83.75 };
const TAMPA_BAY = { lat: 27.76, lon: -82.54 };

function createDetailTile(layer, position) {
  return createSyntheticTile(getTileKey(layer, 'detail', position), NOW_MS);
}

describe.each(TILE_LAYERS)('%s', (layer) => {
  test.each(TILE_LEVELS)('the %s tile has every variable at sea', async (level) => {
    const provider = createSyntheticTileProvider(() => NOW_MS);

    const { payload } = await provider(getTileKey(layer, level, GULF));

    for (const variable of TILE_VARIABLES[layer]) {
      expect(sampleTile(payload, variable, GULF, NOW_MS)).toEqual(expect.any(Number));
    }
  });

  test('neighboring tiles agree on the antimeridian', () => {
    const [variable] = TILE_VARIABLES[layer];
    const [westValue, eastValue] = [179, -179].map((lon) =>
      sampleTile(createDetailTile(layer, { lat: 51, lon }), variable, { lat: 51.3, lon: 180 }),
    );

    expect(westValue).toBeCloseTo(eastValue, 3);
  });
});

test('inland there is weather but no sea temperature', () => {
  const denver = { lat: 39.74, lon: -104.99 };

  expect(sampleTile(createDetailTile('weather', denver), 'gustKt', denver)).toBeGreaterThan(0);
  expect(sampleTile(createDetailTile('sst', denver), 'sstF', denver)).toBeUndefined();
});

test('Tampa Bay has a sea temperature, but its nearest wave cell is outside the bay', () => {
  const waveTile = createDetailTile('waves', TAMPA_BAY);

  expect(sampleTile(createDetailTile('sst', TAMPA_BAY), 'sstF', TAMPA_BAY)).toBeGreaterThan(55);
  expect(findNearestSeaCell(waveTile, 'waveHeightFt', TAMPA_BAY).distanceNm).toBeGreaterThan(5);
});

test('the next 7 days include calm and rough seas', () => {
  const tile = createDetailTile('waves', GULF);

  const heightsFt = Array.from({ length: 29 }, (_, index) =>
    sampleTile(tile, 'waveHeightFt', GULF, NOW_MS + (index * DAY_MS) / 4),
  );

  expect(Math.min(...heightsFt)).toBeLessThan(2.5);
  expect(Math.max(...heightsFt)).toBeGreaterThan(6);
});

test('the Gulf Stream flows north off Miami', () => {
  const position = { lat: 26.25, lon: -79.65 };

  const current = sampleVelocity(createDetailTile('currents', position), 'current', position);

  expect(current.speedKt).toBeGreaterThan(2);
  expect(Math.abs(current.fromDeg - 180)).toBeLessThan(20);
});

test('water is less clear in a bay than offshore', () => {
  const tile = createDetailTile('clarity', GULF);

  expect(sampleTile(tile, 'visibilityFt', TAMPA_BAY)).toBeLessThan(20);
  expect(sampleTile(tile, 'visibilityFt', GULF)).toBeGreaterThan(40);
});

test('a dated key gives the image of its day', () => {
  const key = getDatedTileKey(getTileKey('chlorophyll', 'detail', GULF), NOW_MS - 5 * DAY_MS);

  expect(createSyntheticTile(key, NOW_MS).timesMs).toEqual([Date.parse('2027-01-02T12:00Z')]);
});
